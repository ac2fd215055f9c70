import { Component } from "react";
import { StyleSheet, View } from "react-native";
import EmptyState from "@/components/base/EmptyState";
import { reportCrash } from "@/utils/crashReports";
import { i18n } from "@/utils/i18n";
import { persistOptions, queryClient } from "@/utils/queryCache";
import Backdrop from "./Backdrop";

export default class ErrorBoundary extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    componentDidCatch(error) {
        reportCrash(error);
    }

    // The cause may be a cached answer, which would crash the app again at every start.
    restart = async () => {
        queryClient.clear();
        await persistOptions.persister.removeClient();
        this.setState({ crashed: false });
    };

    render() {
        if (!this.state.crashed) return this.props.children;
        return (
            <View style={styles.page}>
                <Backdrop />
                <EmptyState
                    icon="whistle"
                    title={i18n.t("crash.title")}
                    message={i18n.t("crash.message")}
                    action={{ label: i18n.t("crash.restart"), onPress: this.restart }}
                />
            </View>
        );
    }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: "center" } });
