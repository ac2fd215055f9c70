export default {
    tabs: [{ name: "Slips", getComponent: () => require("@/screens/slips").default, path: "slips" }],
    screens: [
        {
            name: "SlipDetail",
            getComponent: () => require("@/screens/slip-detail").default,
            path: "slip/:slipId",
            getId: ({ params }) => params.slipId,
        },
    ],
};
