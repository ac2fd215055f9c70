import { useTranslation } from "react-i18next";
import { View } from "react-native";
import SideKey from "@/components/analysis/SideKey";
import VersusRow from "@/components/analysis/VersusRow";
import { useFigures } from "@/hooks/useFigures";

/** The rows of `statRows`, side by side. */
export default function StatBars({ match: { home, away }, rows, style }) {
    const { t } = useTranslation("match");
    const { explain } = useFigures();

    return (
        <View style={style}>
            <SideKey home={home.name} away={away.name} />
            {rows.map(({ code, values }) => {
                const label = t(`statistics.${code}.label`);
                const lines = [t(`statistics.${code}.help`), `${home.name} ${values[0]}, ${away.name} ${values[1]}`];
                return (
                    <VersusRow
                        key={code}
                        {...{ label, values }}
                        write={String}
                        max={values[0] + values[1]}
                        onPress={() => explain(label, lines)}
                    />
                );
            })}
        </View>
    );
}
