import { useTranslation } from "react-i18next";
import GatedScreen from "@/components/analysis/GatedScreen";
import Finder from "./Finder";

export default function FiltersScreen() {
    const { t } = useTranslation("analysis");
    return (
        <GatedScreen feature="filters" title={t("filters.title")}>
            <Finder />
        </GatedScreen>
    );
}
