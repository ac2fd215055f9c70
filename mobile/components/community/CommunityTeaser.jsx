import AccessTeaser from "@/components/analysis/AccessTeaser";
import Disclaimer from "@/components/entities/Disclaimer";
import DrawnPosts from "./DrawnPosts";

/** Shown to a guest instead of the feed or a shared post. */
export default function CommunityTeaser({ style }) {
    return (
        <>
            <AccessTeaser feature="community" picture={<DrawnPosts />} style={style} />
            <Disclaimer />
        </>
    );
}
