import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, QueryView } from "@/components/base";
import Page from "@/components/navigation/Page";
import Composer from "./Composer";
import Conversation from "./Conversation";
import LimitPrompt from "./LimitPrompt";
import Suggestions from "./Suggestions";
import Welcome from "./Welcome";
import { useChat } from "./useChat";

export default function Chat({ profile, style }) {
    const { t } = useTranslation("assistant");
    const chat = useChat();
    const scroller = useRef(null);
    const { left, limit } = profile.usage.questions;
    const exchanges = [...(chat.history.data ?? []), ...(chat.unanswered ? [chat.unanswered] : [])];

    const counter = (
        <Badge
            role="status"
            label={t("left", { left, limit })}
            tone={left > 0 ? "info" : "attention"}
            style={styles.counter}
        />
    );
    const footer = (
        <>
            {left > 0 ? (
                <Suggestions exchanges={exchanges} disabled={chat.busy} onAsk={chat.ask} />
            ) : (
                <LimitPrompt profile={profile} />
            )}
            <Composer closed={left === 0} busy={chat.busy} onAsk={chat.ask} />
        </>
    );

    return (
        <Page title={t("title")} close actions={counter} footer={footer} scrollRef={scroller} style={style}>
            <QueryView query={chat.history}>{() => exchanges.length === 0 && <Welcome />}</QueryView>
            {exchanges.length > 0 && <Conversation chat={chat} exchanges={exchanges} scroller={scroller} />}
        </Page>
    );
}

const styles = StyleSheet.create({ counter: { alignSelf: "center" } });
