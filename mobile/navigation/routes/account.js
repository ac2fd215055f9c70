const options = { animation: "slide_from_bottom" };

export default {
    tabs: [{ name: "Profile", getComponent: () => require("@/screens/profile").default, path: "profile" }],
    screens: [
        { name: "SignIn", getComponent: () => require("@/screens/sign-in").default, path: "sign-in", options },
        { name: "Paywall", getComponent: () => require("@/screens/paywall").default, path: "premium", options },
        { name: "Legal", getComponent: () => require("@/screens/legal").default, path: "legal/:page" },
    ],
};
