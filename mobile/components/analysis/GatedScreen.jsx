import Page from "@/components/navigation/Page";
import { useGate } from "@/hooks/useGate";
import AccessTeaser from "./AccessTeaser";

/** Its child, a whole screen, once `feature` is open. Until then, a page with that screen's teaser. */
export default function GatedScreen({ feature, subject, title, children, style }) {
    if (useGate().allows(feature)) return children;
    return (
        <Page title={title} style={style}>
            <AccessTeaser feature={feature} subject={subject} />
        </Page>
    );
}
