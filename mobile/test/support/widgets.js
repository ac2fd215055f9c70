/** Stands in for expo-widgets. `started` holds every Live Activity, with its last `props` and any `dismissal`. */
export const started = [];

export const after = (date) => ({ after: date });

export function createLiveActivity(_name, layout) {
    return {
        getInstances: () => started.filter(({ dismissal }) => !dismissal),
        start(props, url, staleDate) {
            const activity = { layout, props, url, staleDate };
            activity.update = async (next, date) => void Object.assign(activity, { props: next, staleDate: date });
            activity.end = async (dismissal, last = activity.props) =>
                void Object.assign(activity, { dismissal, props: last });
            started.push(activity);
            return activity;
        },
    };
}
