import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/base";
import BrandHeading from "@/components/entities/BrandHeading";
import Disclaimer from "@/components/entities/Disclaimer";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { useNotice } from "@/context/notice";
import { haptics } from "@/utils/haptics";
import Comparison from "./Comparison";
import ManageButton from "./ManageButton";
import Offer from "./Offer";
import Standing from "./Standing";

/** Returns to the screen underneath when a subscription starts, at once or after a late approval. */
function useLeaveOnceSubscribed(navigation, plan) {
    const { t } = useTranslation("billing");
    const notice = useNotice();
    const lastPlan = useRef(plan);

    useEffect(() => {
        const subscribed = plan === "paid" && ["free", "trial"].includes(lastPlan.current);
        lastPlan.current = plan;
        if (!subscribed) return;
        haptics.success();
        notice.show({ tone: "won", text: t("outcomes.active") });
        if (navigation.isFocused()) navigation.goBack();
    }, [navigation, notice, plan, t]);
}

/** `reason` and `resetsAt` are those of the refusal that led here. */
export default function PaywallScreen({ navigation, route }) {
    const { t } = useTranslation("billing");
    const { profile } = useAccount();
    useLeaveOnceSubscribed(navigation, profile?.plan);

    return (
        <Page close actions={null}>
            <BrandHeading title={t("title")}>
                <Standing profile={profile} {...route.params} />
            </BrandHeading>
            <Comparison reason={route.params?.reason} />
            {!profile && <Button label={t("signInFirst")} onPress={() => navigation.replace("SignIn")} />}
            {profile && (profile.plan === "paid" ? <ManageButton subscription={profile.subscription} /> : <Offer />)}
            <Disclaimer lead={t(profile?.plan === "trial" ? "renewalOnTrial" : "renewal")} />
        </Page>
    );
}
