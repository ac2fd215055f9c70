import AuthorScreen from "@/screens/author";
import CommunityScreen from "@/screens/community";
import CuratorScreen from "@/screens/curator";
import PeopleScreen from "@/screens/people";
import PickEditorScreen from "@/screens/pick-editor";
import PostScreen from "@/screens/post";

export default {
    tabs: [
        { name: "Community", component: CommunityScreen, path: "community" },
        { name: "Curator", component: CuratorScreen, path: "curator", feature: "curation" },
    ],
    screens: [
        { name: "Post", component: PostScreen, path: "post/:postId" },
        { name: "Author", component: AuthorScreen, path: "author/:authorId" },
        { name: "People", component: PeopleScreen, path: "people" },
        { name: "PickEditor", component: PickEditorScreen, path: "pick", options: { animation: "slide_from_bottom" } },
    ],
};
