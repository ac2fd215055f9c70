import { expect, test } from "vitest";
import { readPhotos, rowsOf } from "./typed-pages.js";

const MATCH = "Torino - Udinese";

test("a price with an unreadable run is flagged", () => {
    expect(rowsOf(MATCH, "1X2    X    \ufffd3,90")).toEqual(["Torino/Udinese result X @?"]);
});

test("a bet with an unreadable run is flagged, although its other words are complete", () => {
    expect(rowsOf(MATCH, "Goal/No Goal \ufffd    Goal    1,90")).toEqual(["Torino/Udinese ? ? @1.9"]);
});

test("a player's name with an unreadable run is unclear, and the rest of the bet stands", () => {
    const [row] = readPhotos(`${MATCH}\nMarcatore    Luca Bia\ufffdchi    3,00`).rows;
    expect(row).toMatchObject({ market: "scorer", player: "Luca Biachi", isPlayerUnclear: true });
});

test("a team's name with an unreadable run is marked as damaged", () => {
    const [row] = readPhotos("Torino - Udi\ufffdese\n1X2    X    3,10").rows;
    expect(row).toMatchObject({ away: "Udiese", areTeamsDamaged: true });
});

test("Both Teams to Score with its first word misread is flagged, and is no other market", () => {
    expect(rowsOf("Arsenal v Chelsea", "Suth Teams To Score: Yes    1.85")).toEqual(["Arsenal/Chelsea ? ? @1.85"]);
});

test("a combination that ends in a conjunction and a word of no meaning is flagged", () => {
    const { rows } = readPhotos("Inter - Milan\nDC X2 + O/U OSPITE 0.5 OVER + COMBO    9.95");
    expect(rows[0].market).toBeNull();
});
