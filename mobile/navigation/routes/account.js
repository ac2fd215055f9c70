import LegalScreen from "@/screens/legal";
import PaywallScreen from "@/screens/paywall";
import ProfileScreen from "@/screens/profile";
import SignInScreen from "@/screens/sign-in";

const options = { animation: "slide_from_bottom" };

export default {
    tabs: [{ name: "Profile", component: ProfileScreen, path: "profile" }],
    screens: [
        { name: "SignIn", component: SignInScreen, path: "sign-in", options },
        { name: "Paywall", component: PaywallScreen, path: "premium", options },
        { name: "Legal", component: LegalScreen, path: "legal/:page" },
    ],
};
