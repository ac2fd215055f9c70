export default {
    tabs: [
        { name: "Community", getComponent: () => require("@/screens/community").default, path: "community" },
        {
            name: "Curator",
            getComponent: () => require("@/screens/curator").default,
            path: "curator",
            feature: "curation",
        },
    ],
    screens: [
        { name: "Post", getComponent: () => require("@/screens/post").default, path: "post/:postId" },
        { name: "Author", getComponent: () => require("@/screens/author").default, path: "author/:authorId" },
        { name: "People", getComponent: () => require("@/screens/people").default, path: "people" },
        {
            name: "PickEditor",
            getComponent: () => require("@/screens/pick-editor").default,
            path: "pick",
            options: { animation: "slide_from_bottom" },
        },
    ],
};
