import { useTranslation } from "react-i18next";
import { Button, Chip } from "@/components/base";
import { useAccount } from "@/context/account";
import { setFollowing } from "@/interfaces/routes/community";
import { useCommunityWrite } from "./useCommunityWrite";

/** Follows or unfollows, and is absent for the reader's own account. `compact` makes it a chip. */
export default function FollowButton({ author, compact = false, style }) {
    const { t } = useTranslation("community");
    const { profile } = useAccount();
    const write = useCommunityWrite((wanted) => setFollowing(author.id, wanted));
    if (author.id === profile?.id) return null;

    const following = write.isPending ? write.variables : author.following;
    const shared = {
        icon: following ? "check" : "plus",
        label: t(following ? "author.following" : "author.follow"),
        onPress: () => write.isPending || write.mutate(!following),
        style,
    };
    return compact ? (
        <Chip selected={following} {...shared} />
    ) : (
        <Button variant={following ? "tonal" : "filled"} {...shared} />
    );
}
