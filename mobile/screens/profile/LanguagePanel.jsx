import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, ListRow, Panel, Row } from "@/components/base";
import { useAccount } from "@/context/account";
import { useWrite } from "@/hooks/useWrite";

// Each is written in itself, for someone who cannot read the other.
const LANGUAGE_NAMES = { it: "Italiano", en: "English" };

export default function LanguagePanel({ style }) {
    const { t, i18n } = useTranslation("account");
    const { mutate: choose } = useWrite({ mutationFn: useAccount().setLanguage });

    return (
        <Panel style={style}>
            <Row wrap gap="xxs">
                <ListRow icon="translate" title={t("profile.language")} style={styles.name} />
                <Row>
                    {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
                        <Chip
                            key={language}
                            label={name}
                            selected={language === i18n.language}
                            onPress={() => choose(language)}
                        />
                    ))}
                </Row>
            </Row>
        </Panel>
    );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: 108 } });
