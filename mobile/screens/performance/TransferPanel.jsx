import { exportFileName } from "@novanta/rules/performance/history.js";
import { useTranslation } from "react-i18next";
import { Divider, ListRow, Panel, Spinner } from "@/components/base";
import { useClock } from "@/context/clock";
import { useGo } from "@/hooks/useGo";
import { useWrite } from "@/hooks/useWrite";
import { downloadHistory } from "@/interfaces/routes/performance";
import { saveCsv } from "@/utils/saveCsv";

export default function TransferPanel({ style }) {
    const { t, i18n } = useTranslation("performance");
    const go = useGo();
    const { today } = useClock();
    const exporting = useWrite({
        mutationFn: async () => saveCsv(exportFileName(today), await downloadHistory(i18n.language)),
    });

    return (
        <Panel style={style}>
            <ListRow
                icon="tray-arrow-up"
                title={t("transfer.export")}
                subtitle={t("transfer.exportHint")}
                trailing={exporting.isPending ? <Spinner /> : null}
                disabled={exporting.isPending}
                onPress={() => exporting.mutate()}
            />
            <Divider />
            <ListRow
                icon="tray-arrow-down"
                title={t("import.title")}
                subtitle={t("transfer.importHint")}
                onPress={() => go("Import")}
            />
        </Panel>
    );
}
