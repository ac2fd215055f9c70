import { indexTeams } from "../../names/directory.js";
import { readSlip } from "../text/read-slip.js";

const SAME_NAME = 0.9;

let listed = null;

export default function readPages({ pages, teams, version }) {
    if (listed?.version !== version) listed = { version, ...indexTeams(teams) };
    return readSlip(pages, (name) => listed.find(name)[0]?.score >= SAME_NAME);
}
