import { indexTeams } from "../../names/directory.js";
import { readSlip } from "../text/read-slip.js";

const SAME_NAME = 0.9;

let listed = null;

export default function readPages({ pages, teamsJson, version }) {
    if (listed?.version !== version) listed = { version, ...indexTeams(JSON.parse(teamsJson)) };
    return readSlip(pages, (name) => listed.find(name)[0]?.score >= SAME_NAME);
}
