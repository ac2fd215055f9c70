import { selectionLabel } from "@novanta/rules/markets/labels.js";
import { useTranslation } from "react-i18next";
import { fixtureText, slipTitle } from "@/components/slip/describe";
import { useNotice } from "@/context/notice";
import { useFormat } from "@/hooks/useFormat";
import { shareText } from "@/utils/share";

/** `share(post)` sends a post's picks and its link. Like the post, the text holds no money. */
export function useSharePost() {
    const { t } = useTranslation("community");
    const format = useFormat();
    const notice = useNotice();

    return async (post) => {
        const heading = [
            post.title ?? slipTitle(post, t),
            `${t("slips:card.odds")} ${format.odds(post.totalOdds)}`,
            post.status !== "open" && t(`slips:status.${post.status}`),
            post.late && t(`late.${post.late}`),
        ];
        const rows = post.selections.map(
            (row) => `• ${fixtureText(row.match)}: ${selectionLabel(row, format.language)}`,
        );
        const lines = [heading.filter(Boolean).join(" · "), ...rows, t("share.link", { link: post.link })];
        const { copied } = await shareText(lines.join("\n"));
        if (copied) notice.show({ text: t("share.copied"), icon: "content-paste" });
    };
}
