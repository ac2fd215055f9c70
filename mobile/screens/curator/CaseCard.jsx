import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Button, Callout, ListRow, Panel, Row } from "@/components/base";
import PostCard from "@/components/community/PostCard";
import { useCommunityWrite } from "@/components/community/useCommunityWrite";
import Avatar from "@/components/entities/Avatar";
import { useDialog } from "@/context/dialog";
import { useFormat } from "@/hooks/useFormat";
import { useGo } from "@/hooks/useGo";
import { ruleOn } from "@/interfaces/routes/community";

function Complaint({ report: { author, post, reasons, since }, subject }) {
    const { t } = useTranslation("community");
    const format = useFormat();
    const go = useGo();
    const tally = (reason) => `${t(`report.reasons.${reason}`)} · ${reasons.filter((each) => each === reason).length}`;

    return (
        <>
            <ListRow
                leading={<Avatar name={author.displayName} size={38} />}
                title={author.displayName}
                subtitle={t(`cases.${subject}.since`, { when: format.dateTime(since) })}
                onPress={() => go("Author", { authorId: author.id })}
            />
            <Row wrap gap="xs">
                {[...new Set(reasons)].map((reason) => (
                    <Badge key={reason} icon="flag" tone="lost" label={tally(reason)} />
                ))}
            </Row>
            {post?.moderation === "held" && <Callout icon="eye-off-outline" tone="attention" text={t("cases.held")} />}
        </>
    );
}

function Rulings({ id, subject }) {
    const { t } = useTranslation("community");
    const { confirm } = useDialog();
    const ruling = useCommunityWrite((choice) => ruleOn(id, choice), { done: t("cases.done") });
    const shared = { compact: true, disabled: ruling.isPending, style: styles.half };
    const removal = t(`cases.${subject}.remove`);

    async function askToRemove() {
        const question = { title: t(`cases.${subject}.question`), message: t(`cases.${subject}.consequence`) };
        if (await confirm({ ...question, confirmLabel: removal, destructive: true })) ruling.mutate("remove");
    }

    return (
        <Row wrap>
            <Button variant="tonal" label={t("cases.keep")} onPress={() => ruling.mutate("keep")} {...shared} />
            <Button variant="danger" label={removal} onPress={askToRemove} {...shared} />
        </Row>
    );
}

/** A reported post or author, with the reasons given and the two rulings. */
export default function CaseCard({ report, style }) {
    const subject = report.post ? "post" : "author";
    const complaint = <Complaint report={report} subject={subject} />;
    const rulings = <Rulings id={report.id} subject={subject} />;

    return report.post ? (
        <PostCard whole post={report.post} byline={complaint} style={style}>
            {rulings}
        </PostCard>
    ) : (
        <Panel style={style}>
            {complaint}
            {rulings}
        </Panel>
    );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
