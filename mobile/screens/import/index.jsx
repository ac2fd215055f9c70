import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FiguresSkeleton from "@/components/analysis/FiguresSkeleton";
import { Button, Callout, EmptyState, IconButton, ListRow, Panel, SignInPrompt } from "@/components/base";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { wordError } from "@/utils/i18n";
import Guide from "./Guide";
import Preview from "./Preview";
import Problems from "./Problems";
import { useImport } from "./useImport";

export default function ImportScreen({ navigation }) {
    const { t } = useTranslation("performance");
    const { signedIn } = useAccount();
    const { fileName, preview, saving, choose, confirm } = useImport();
    const page = { title: t("import.title"), actions: null };

    if (!signedIn) {
        return (
            <Page {...page}>
                <SignInPrompt icon="tray-arrow-down" />
            </Page>
        );
    }

    if (saving.data) {
        const { added, problems, skipped } = saving.data;
        const openPerformance = () => navigation.popTo("Performance", { period: "all" });
        return (
            <Page {...page} footer={<Button icon="chart-line" label={t("import.finish")} onPress={openPerformance} />}>
                <EmptyState
                    icon="check"
                    tone="won"
                    title={t("import.done", { count: added })}
                    message={t("import.doneHint")}
                />
                <Problems {...{ problems, skipped }} />
            </Page>
        );
    }

    const newSlipCount = preview.data?.added;
    const footer = newSlipCount ? (
        <Button label={t("import.confirm", { count: newSlipCount })} loading={saving.isPending} onPress={confirm} />
    ) : (
        <Button
            icon="folder-open-outline"
            label={fileName ? t("import.chooseAnother") : t("import.choose")}
            disabled={preview.isPending}
            onPress={choose}
        />
    );
    const changeButton = newSlipCount ? (
        <IconButton
            icon="folder-open-outline"
            label={t("import.chooseAnother")}
            disabled={saving.isPending}
            onPress={choose}
        />
    ) : null;

    return (
        <Page {...page} footer={footer}>
            {fileName ? (
                <Panel>
                    <ListRow title={fileName} subtitle={t("import.unsaved")} trailing={changeButton} />
                </Panel>
            ) : null}
            {preview.isPending && (
                <View accessible role="progressbar" aria-label={t("states.loading")}>
                    <FiguresSkeleton />
                </View>
            )}
            {preview.isError && <Callout icon="alert-circle-outline" tone="lost" text={wordError(preview.error)} />}
            {preview.isSuccess ? <Preview preview={preview.data} /> : !preview.isPending && <Guide />}
        </Page>
    );
}
