import SlipDetailScreen from "@/screens/slip-detail";
import SlipsScreen from "@/screens/slips";

export default {
    tabs: [{ name: "Slips", component: SlipsScreen, path: "slips" }],
    screens: [
        { name: "SlipDetail", component: SlipDetailScreen, path: "slip/:slipId", getId: ({ params }) => params.slipId },
    ],
};
