/**
 * A PushChannel from a source for each topic. `source(emit)` starts delivering and gives the function that stops it.
 * It runs only while the channel is registered and its topic is on.
 */
export function createChannel(sources) {
    const topics = Object.fromEntries(
        Object.entries(sources).map(([name, start]) => [name, { start, stop: null, on: true, listeners: new Set() }]),
    );
    let registered = false;

    function align(topic) {
        if (registered && topic.on) {
            topic.stop ??= topic.start((event) => topic.listeners.forEach((listener) => listener(event)));
        } else {
            topic.stop?.();
            topic.stop = null;
        }
    }

    function setRegistered(value) {
        registered = value;
        Object.values(topics).forEach(align);
    }

    const subscriberTo =
        ({ listeners }) =>
        (listener) => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        };

    return {
        register() {
            setRegistered(true);
            return () => setRegistered(false);
        },
        setEnabled(enabled, name = "penalty") {
            topics[name].on = enabled;
            align(topics[name]);
        },
        onPenalty: subscriberTo(topics.penalty),
        onSettled: subscriberTo(topics.settled),
        onActivity: subscriberTo(topics.activity),
    };
}
