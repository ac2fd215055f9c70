import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryView, Spinner } from "@/components/base";
import Page from "@/components/navigation/Page";
import { useGate } from "@/hooks/useGate";
import { postQuery } from "@/interfaces/routes/community";
import PickForm from "./PickForm";

/** A new pick or, with `pickId`, one to change. Another curator may have changed it, so the form waits for a fresh read. */
export default function PickEditorScreen({ route }) {
    const { t } = useTranslation("community");
    const pickId = route.params?.pickId;
    const isCurator = useGate().allows("curation");
    const query = useQuery({ ...postQuery(pickId), enabled: Boolean(pickId) });
    if (isCurator && (!pickId || (query.data && query.isFetchedAfterMount))) return <PickForm saved={query.data} />;

    return (
        <Page close actions={null}>
            {isCurator ? (
                <QueryView query={query}>{() => <Spinner />}</QueryView>
            ) : (
                <EmptyState icon="lock-outline" title={t("reasons.curator_only")} />
            )}
        </Page>
    );
}
