import { capitalised } from "@novanta/rules/text.js";
import { Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";

export default function PostedAt({ post, style }) {
    const format = useFormat();
    return (
        <Text variant="small" tone="muted" style={style}>
            {capitalised(format.dateTime(post.publishedAt))}
        </Text>
    );
}
