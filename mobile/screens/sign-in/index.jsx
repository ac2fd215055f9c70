import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Spinner } from "@/components/base";
import BrandHeading from "@/components/entities/BrandHeading";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { sessionToken } from "@/utils/session";
import AddressStep from "./AddressStep";
import CodeStep from "./CodeStep";
import { useVerification } from "./useVerification";

/** Opens over the screen that needed an account, and returns to it. A mailed link brings a `token`. */
export default function SignInScreen({ navigation, route }) {
    const { t } = useTranslation("account");
    const { signedIn } = useAccount();
    const [sent, setSent] = useState({ email: "", awaited: false });
    const { mutate: followLink, ...link } = useVerification();
    const token = route.params?.token;

    const changeAddress = () => setSent({ ...sent, awaited: false });
    usePreventRemove(sent.awaited && !signedIn, changeAddress);

    useEffect(() => {
        // A link never swaps the account of someone who is signed in.
        if (token && !sessionToken.get()) followLink({ token });
    }, [followLink, token]);

    useEffect(() => {
        if (signedIn) navigation.goBack();
    }, [navigation, signedIn]);

    if (link.isPending || link.isSuccess) {
        return (
            <Page close actions={null}>
                <BrandHeading title={t("signIn.signingIn")}>
                    <Spinner />
                </BrandHeading>
            </Page>
        );
    }

    function onSent(email) {
        link.reset();
        setSent({ email, awaited: true });
    }

    if (sent.awaited) return <CodeStep email={sent.email} linkError={link.error} onChangeAddress={changeAddress} />;
    return <AddressStep lastEmail={sent.email} linkError={link.error} onSent={onSent} />;
}
