import { Text } from "@/components/base";
import { useFormat } from "@/hooks/useFormat";
import { capitalize } from "@/utils/format";

export default function PostedAt({ post, style }) {
    const format = useFormat();
    return (
        <Text variant="small" tone="muted" style={style}>
            {capitalize(format.dateTime(post.publishedAt))}
        </Text>
    );
}
