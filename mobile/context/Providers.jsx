import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { paperTheme } from "@/assets/themes/theme";
import MessageHost from "@/components/modals/MessageHost";
import { AccountProvider } from "./account";
import { ClockProvider } from "./clock";
import { DialogProvider } from "./dialog";
import { FormatProvider } from "./format";
import { NoticeProvider } from "./notice";

/** What every screen needs around it, below the query cache and above navigation. */
export default function Providers({ children }) {
    return (
        <GestureHandlerRootView style={styles.root}>
            <ClockProvider>
                <FormatProvider>
                    <AccountProvider>
                        <DialogProvider>
                            <NoticeProvider>
                                <PaperProvider theme={paperTheme}>
                                    {children}
                                    <MessageHost />
                                </PaperProvider>
                            </NoticeProvider>
                        </DialogProvider>
                    </AccountProvider>
                </FormatProvider>
            </ClockProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
