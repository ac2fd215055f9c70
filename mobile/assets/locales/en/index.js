import account from "./account.json";
import analysis from "./analysis.json";
import assistant from "./assistant.json";
import billing from "./billing.json";
import common from "./common.json";
import community from "./community.json";
import editor from "./editor.json";
import live from "./live.json";
import match from "./match.json";
import performance from "./performance.json";
import slips from "./slips.json";

export default { common, live, account, billing, slips, editor, match, analysis, assistant, performance, community };
