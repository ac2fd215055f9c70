import { TAB_ICONS } from "../tabs";
import account from "./account";
import analysis from "./analysis";
import assistant from "./assistant";
import community from "./community";
import editor from "./editor";
import live from "./live";
import performance from "./performance";
import slips from "./slips";

const subjects = [live, slips, editor, analysis, community, performance, assistant, account];
const placeOf = ({ name }) => Object.keys(TAB_ICONS).indexOf(name);

export const tabs = subjects.flatMap((subject) => subject.tabs ?? []).sort((a, b) => placeOf(a) - placeOf(b));
export const screens = subjects.flatMap((subject) => subject.screens ?? []);
