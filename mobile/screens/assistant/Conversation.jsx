import { romeDay } from "@novanta/rules/days.js";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/assets/themes/theme";
import { Button, Row, Text } from "@/components/base";
import { useDialog } from "@/context/dialog";
import { useFormat } from "@/hooks/useFormat";
import Question from "./Question";
import Reply from "./Reply";
import Unanswered from "./Unanswered";

const dayOf = (exchange) => exchange?.reply && romeDay(exchange.reply.createdAt);

/** The exchanges, as direct children of the page's scroller, which follows the latest. */
export default function Conversation({ chat, exchanges, scroller, style }) {
    const { t } = useTranslation("assistant");
    const format = useFormat();
    const { confirm } = useDialog();
    const shown = useRef(null);
    const { hasNextPage, isFetchingNextPage, fetchNextPage } = chat.history;

    // To the question rather than to the end, so that a long answer is read from its start.
    function follow({ question, reply, error }, { y }) {
        const state = [question.id, reply?.id, error?.reason].join();
        if (state !== shown.current)
            scroller.current?.scrollTo({ y: y - spacing.sm, animated: shown.current !== null });
        shown.current = state;
    }

    async function clear() {
        const dialog = {
            title: t("clear.title"),
            message: t("clear.message"),
            confirmLabel: t("clear.confirm"),
            destructive: true,
        };
        if (await confirm(dialog)) chat.clear();
    }

    return (
        <>
            <Row wrap style={styles.tools}>
                {hasNextPage && (
                    <Button
                        compact
                        variant="text"
                        icon="history"
                        label={t("earlier")}
                        loading={isFetchingNextPage}
                        onPress={() => fetchNextPage()}
                    />
                )}
                <Button compact variant="text" icon="broom" label={t("clear.action")} onPress={clear} />
            </Row>
            {exchanges.map((exchange, at) => {
                const { question, reply, error } = exchange;
                const isLatest = at === exchanges.length - 1;
                const startsDay = reply && dayOf(exchange) !== dayOf(exchanges[at - 1]);
                return (
                    <View
                        key={question.id}
                        aria-live={isLatest ? "polite" : "off"}
                        onLayout={({ nativeEvent }) => isLatest && follow(exchange, nativeEvent.layout)}
                        style={[styles.exchange, style]}
                    >
                        {startsDay ? (
                            <Text variant="caption" tone="muted" align="center">
                                {format.day(dayOf(exchange))}
                            </Text>
                        ) : null}
                        <Question text={question.text} />
                        {reply ? (
                            <Reply reply={reply} onAsk={isLatest ? chat.ask : null} />
                        ) : (
                            <Unanswered error={error} onRetry={chat.retry} />
                        )}
                    </View>
                );
            })}
        </>
    );
}

const styles = StyleSheet.create({
    tools: { justifyContent: "center", marginBottom: -spacing.sm },
    exchange: { gap: spacing.md },
});
