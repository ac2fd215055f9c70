import { useTranslation } from "react-i18next";
import { Badge, Row, Text } from "@/components/base";

/** "Complete this", and why the row lacks that `field`. */
export default function Flag({ row, field, style }) {
    const { t } = useTranslation("editor");
    const cause = row.reading?.causes[field];
    const subject = field === "groupOdds" ? "odds" : field;
    return (
        <Row wrap gap="xs" style={style}>
            <Badge icon="alert" tone="attention" label={t("row.complete")} />
            <Text variant="small" tone="muted">
                {t([`causes.${subject}.${cause}`, `causes.${cause}`, `causes.${subject}.empty`])}
            </Text>
        </Row>
    );
}
