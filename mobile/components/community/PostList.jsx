import CardList from "@/components/slip/CardList";
import { slipsIn } from "@/utils/slipCache";
import Byline from "./Byline";
import PostActions from "./PostActions";
import PostCard from "./PostCard";
import { useLivePosts } from "./useLivePosts";

/** The live cards of an infinite query of posts, each between a `Heading` and `Actions`. Other props are CardList's. */
export default function PostList({ query, Heading = Byline, Actions = PostActions, ...list }) {
    const posts = slipsIn(query.data);
    useLivePosts(posts);

    // The list reuses a card for another post, so the key keeps an open menu from passing to that one.
    const renderCard = (post, style) => (
        <PostCard post={post} byline={<Heading post={post} />} style={style}>
            <Actions key={post.id} post={post} />
        </PostCard>
    );
    return <CardList query={query} slips={posts} renderCard={renderCard} {...list} />;
}
