import { describe, expect, test } from "vitest";
import { readBet } from "../../src/services/scan/text/wording/read-bet.js";
import { createSideMatcher } from "../../src/services/scan/text/wording/sides.js";

const sideOf = createSideMatcher({ home: "Man City", away: "Manchester Utd" });

/** " | " stands between the lines or cells of a bet. */
const read = (printed) => readBet(printed.split(" | "), { sideOf });

function summary({ market, pick, line, player, withSubstitute, doubts }) {
    const doubted = Object.keys(doubts).map((field) => `${field}?`);
    const fields = market === "other" ? [market] : [market, pick, line, player, withSubstitute ? "+sub" : null];
    return [...fields.filter((field) => field !== null), ...doubted].join(" ");
}

const table = (text) =>
    text
        .trim()
        .split("\n")
        .map((row) => row.trim().split(" => "));

describe("a market that we settle", () => {
    test.each(
        table(`
        ESITO FINALE 1X2 | X => result X
        TRIPLETTA | Marsh 0. => scorer yes 3 Marsh O.
        Risultato finale | Pareggio => result X
        Man Utd | Full Time Result => result 2
        Home | 1X2 => result 1
        1X2 con handicap +1 | 2 H => handicap 2 1
        S.LONG 1ST GOAL => first_scorer yes S.LONG
        1ST SCORER | S LONG => first_scorer yes S LONG
        Goal Range/ 2-5 => multigoal 2-5
        Both Teams To Score?/No => btts no
        Asian Handicap | Man Utd (+1. 25) => asian_handicap 2 1.25
        Marcatore primo gol | Sam Long => first_scorer yes Sam Long
        GOL DI BIANCHI | SI => scorer yes 1 BIANCHI
        Handicap (Man City +1) | Man Utd => handicap 2 1
        1-2 (X RIMBORSO) | 1 => draw_no_bet 1
        1X2 U/O 2,5 | 1 OVER => combo 1+over 2.5
        Will Sam Long score? | Yes => scorer yes 1 Sam Long
        Sam Long scores first => first_scorer yes Sam Long
        Esito Finale (90') | 2 => result 2
        HT/FT | D/A => ht_ft X/2
        BTTS | N => btts no
        Goals +/- 3.5 | Under => goals under 3.5
        1st Goal | Sam Long => first_scorer yes Sam Long
        Man City to win => result 1
        Man Utd to win 2-0 | Correct Score => correct_score 0-2
        Total Goals by Man Utd: Over 0.5 => goals_away over 0.5
        Individual Total 1 | Under (1.5) => goals_home under 1.5
        Over 0 Goals in the 1st Half => goals_1h over 0.5
        Conor Bradley | To Be Booked => player_card yes Conor Bradley
        Sam Long | Player to Commit a Foul => player_fouls over 0.5 Sam Long
        Sam Long - First Goalscorers => first_scorer yes Sam Long
        Gol segnati dalla squadra di casa | Sotto 1,5 => goals_home under 1.5
        U/O 1.5 | 0 => goals over 1.5
        1X2 con Handicap (-2): 1 => handicap 1 -2
        Chance Mix: 1 o Over 2,5 => combo 1_or_over 2.5
        Man City & Over 2.5 | Result/Total Goal => combo 1+over 2.5
        Esito Finale 1X2 T.R. > 2 => result 2
        DCIN>1X => double_chance 1X
        U/O 2.5 > UNDER => goals under 2.5
        Half Time / Full Time > 1/2 => ht_ft 1/2
        1X2 HANDICAP (-2) -> 2 => handicap 2 -2
        Total Goals > 2.5 => goals over 2.5
        Total Goals >= 3 => goals over 2.5
        Corners ≤ 9 => corners under 9.5
        NO.181 | UNDER | OVER/UNDER 1.5 GOALS => goals under 1.5
        NO.123 | NO | BOTH TEAMS TO SCORE => btts no
        RIS. ESATTO <1-1> => correct_score 1-1
        Doppia Chance // 12 => double_chance 12
        Tie | Moneyline (3-way) => result X
        1 TEMPO: ESITO 1X2: 2 => result_1h 2
        1X2 2° TEMPO | 1 => result_2h 1
        Draw | Half Time Result => result_1h X
        1X2 1° TEMPO - 2 => result_1h 2
        12: 12 => double_chance 12
        DC OUT: SI => double_chance X2
        Draw or Man City | Double Chance => double_chance 1X
        Double Chance | Home/Away => double_chance 12
        Rimborso in caso di parità | 2 => draw_no_bet 2
        U/O 1,5: UN => goals under 1.5
        O/U FT | Over (2.5) => goals over 2.5
        O 2.5 => goals over 2.5
        Meno di 3,5 gol => goals under 3.5
        Over 2.5, 3.0 | Goal Line => goals over 2.75
        Over 0.5 | Away Team Over/Under => goals_away over 0.5
        Man Utd Total Goals - Over 1.5 => goals_away over 1.5
        TEMPO 1: U/O 0.5 SQUADRA 2: OVER => goals_away_1h over 0.5
        SEGNA GOAL CASA: NO => goals_home under 0.5
        GOL/NOGOL OSPITE: NOGOL => goals_away under 0.5
        1X2: Pari => result X
        GOAL/NO GOAL: NOGOAL => btts no
        GG => btts yes
        No | Both Teams to Score in 2nd Half => btts_2h no
        MULTIGOL 1 3 | SI => multigoal 1-3
        MULTIGOAL SQUADRA 2 MULTIESITI: 1-3 => multigoal_away 1-3
        RISULTATO ESATTO 26 ESITI: 1-1 => correct_score 1-1
        Correct Score | 2:0 => correct_score 2-0
        Man Utd 3-1 | Correct Score => correct_score 1-3
        ESITO 1 TEMPO/FINALE: 1-1 => ht_ft 1/1
        PARZIALE/FINALE | X/2 => ht_ft X/2
        Draw - Man City | HT/FT => ht_ft X/1
        PARI/DISPARI: PARI => odd_even even
        Odd | Total Goals Odd/Even => odd_even odd
        1X2 HANDICAP: INIZIA DA 0-1: X => handicap X -1
        Handicap Result (-1) - X => handicap X -1
        1X2 H (-1) | 2 => handicap 2 -1
        Handicap (2:0) | 1 => handicap 1 2
        Away (0:1) | Handicap 0:1 => handicap 2 -1
        Phil Foden To Score First => first_scorer yes Phil Foden
        Man Utd +2 | Handicap Result => handicap 2 -2
        Draw (Man City -1) | Handicap Result => handicap X -1
        Away (+1.5) | Asian Handicap -1.5 => asian_handicap 2 1.5
        Man City -0.5, -1.0 | Asian Handicap => asian_handicap 1 -0.75
        HANDICAP ASIATICO | 2 (-1) => asian_handicap 2 -1
        1X2 + GG/NG: 1 + NG => combo 1+ng
        1X2 + U/O 2.5: 2 + O => combo 2+over 2.5
        U/O 2.5 + GG/NG: GG+OV => combo gg+over 2.5
        1X + MULTIGOL 1 3: SI => combo 1X+1-3
        DC IN + U/O 1.5: 2 + UNDER => combo 2+under 1.5
        1+GOAL => combo 1+gg
        Man City & No | Result & Both Teams to Score => combo 1+ng
        Man Utd or Draw & Under 3.5 => combo X2+under 3.5
        1 O OVER 1.5: SI => combo 1_or_over 1.5
        ESITO FINALE X O GOAL => combo X_or_gg
        Yes | Home Team or Over 2.5 => combo 1_or_over 2.5
        U/O 10.5 CALCI D'ANGOLO: OVER => corners over 10.5
        1st Half Home Team Corners - Under 2.5 => corners_home_1h under 2.5
        10+ Corners => corners over 9.5
        U/O 3.5 PUNTI CARTELLINI (MAX 2 PER GIOCATORE): OVER => cards over 3.5
        U/O 24.5 TIRI TOT: UNDER => shots under 24.5
        SQUADRA 1: U/O 2.5 PARATE: OVER => saves_home over 2.5
        Goalkeeper To Make 3 Or More Saves - Man Utd Goalkeeper => saves_away over 2.5
        Marcatore | CASADEI C. => scorer yes 1 CASADEI C.
        KONATE I. MARCATORE: SI => scorer yes 1 KONATE I.
        DESTRO M. SEGNA O SUO SOSTITUTO: SI => scorer yes 1 DESTRO M. +sub
        Doppietta | Golovin => scorer yes 2 Golovin
        KANE H. ALMENO 2 GOAL: SI => scorer yes 2 KANE H.
        Erling Haaland | To Score a Hat-trick => scorer yes 3 Erling Haaland
        1° Marcatore O Sost | DI LORENZO G. => first_scorer yes DI LORENZO G. +sub
        O REILLY N. AMMONITO: NO => player_card no O REILLY N.
        Casemiro (Man Utd) | Player To Be Booked => player_card yes Casemiro
        Vinicius Jr. - Over 0.5 Shots on Target => player_shots_on_target over 0.5 Vinicius Jr
        Phil Foden 2+ Shots | Super Sub => player_shots over 1.5 Phil Foden +sub
        ROSSI M. U/O 0.5 FALLI COMMESSI: OVER => player_fouls over 0.5 ROSSI M.
        Bruno Fernandes | To Assist => player_assists over 0.5 Bruno Fernandes
        U/O Parate Giocatore | MAIGNAN M. Over 2,5 => player_saves over 2.5 MAIGNAN M.
        Man Utd | Head To Head => result 2
        Man City | Match Odds (90 mins) => result 1
        Man City | 2Up - Instant Win => result 1
        ES. FIN. 1X2: 1 => result 1
        ESITO 1X2 P.T.: 1 => result_1h 1
        Risultato all'intervallo | Pareggio => result_1h X
        UND/OV 1,5 OSP.: OV => goals_away over 1.5
        U/O TIRI IN P. 7,5: OVER => shots_on_target over 7.5
        P/D: P => odd_even even
        GOL/NOGOL: G => btts yes
        Both Teams Not To Score => btts no
        Total Goals | Fewer than 3 => goals under 2.5
        Total Goals | 2 goals or fewer => goals under 2.5
        Angoli | Più di 9 => corners over 9.5
        Goal Line | Più di 2.0 => goals over 2
        Total Goals | Over (+2.5) => goals over 2.5
        Total 2 | Under (1.5) => goals_away under 1.5
        Goal in First Half | Yes => goals_1h over 0.5
        Total Goals | Between 1 and 3 => multigoal 1-3
        Number of Goals in Match | 2 or 3 Goals => multigoal 2-3
        Fascia gol | Da 2 a 4 => multigoal 2-4
        Half Time Score | 0 - 0 => correct_score_1h 0-0
        Man Utd not to lose => double_chance X2
        (0-0) Man City -0.75 | Asian Handicap => asian_handicap 1 -0.75
        Draw (-1) | Handicap (-1) => handicap X -1
        Man Utd | Match Result and Both Teams To Score => combo 2+gg
        1X2 II TEMPO: X => result_2h X
        No. of Corners | Over 9.5 => corners over 9.5
        Corners 3-Way | Under 10 => corners under 9.5
        Match Goals | +2.5 => goals over 2.5
        Over 2½ Goals => goals over 2.5
        SOMMA GOAL CASA: >2 => goals_home over 2.5
        Goal Line | Over 2.0,2.5 => goals over 2.25
        Asian Handicap | Man City -0.5/1 => asian_handicap 1 -0.75
        Handicap (0) | Man City => asian_handicap 1 0
        Man Utd not to score => goals_away under 0.5
        A goal to be scored in the 1st half => goals_1h over 0.5
        Man City to win and 3+ goals => combo 1+over 2.5
        Result & Both Teams to Score | Man City (No) => combo 1+ng
        Match Result and Over/Under 2.5 | Man City - Over => combo 1+over 2.5
        Double Chance/Both Teams to Score | Man City or Draw/Yes => combo 1X+gg
        Man Utd to win 2-0 => correct_score 0-2
        Correct Score | Man Utd 2 Man City 1 => correct_score 1-2
        Goalscorers | Sam Long - First => first_scorer yes Sam Long
        Sam Long anytime => scorer yes 1 Sam Long
        Sam Long segna un gol => scorer yes 1 Sam Long
        DOPPIA CHANCE IN: 2 => result 2
        DOPPIA CHANCE IN-OUT: 12 => double_chance 12
        DC: 1-2 => double_chance 12
        ESITO FINALE 1X2 (90'): X => result X
        GOAL OSPITE: NO => goals_away under 0.5
        Entrambe le squadre segnano almeno un gol | Sì => btts yes
        1X2 HANDICAP (-1): 2H => handicap 2 -1
        1H | 1X2 HANDICAP (-1): 2 => handicap_1h 2 -1
        1X2 + G/NG: 2+G => combo 2+gg
        MARCATORE + SOSTITUTO | LOOKMAN A. (ATA) => scorer yes 1 LOOKMAN A. +sub
        MULTIGOALSQUADRA2MULTIESITI:1-3 => multigoal_away 1-3
        X2+U/01.5:X2+0V => combo X2+over 1.5
        MULTIGOL O-2 CASA : S1 => multigoal_home 0-2
        RISULTATQ ESATTO: 2-1 => correct_score 2-1
        Sam Long2+ Shots => player_shots over 1.5 Sam Long
        Sam Long to Concede 2+ Fouls | Impact Sub => player_fouls over 1.5 Sam Long +sub
        GC/NG: NG => btts no
        U/O 8.5 TTRI IN PORTA: OVER => shots_on_target over 8.5
        U/O1.51T:OVER => goals_1h over 1.5
        Man Utd −1.5 | Asian Handicap => asian_handicap 2 -1.5
        2º Tempo - Esito 1×2: 1 => result_2h 1
        OVER O | 5 => goals over 0.5
        U/O l,5: OVER => goals over 1.5
        U/O 2 ,5: OVER => goals over 2.5
        Over 2.S Goals => goals over 2.5
        MULTIGOL l-3: SI => multigoal 1-3
        PARZIALE/FINALE: l/X => ht_ft 1/X
        Sam Long l+ Shots => player_shots over 0.5 Sam Long
        Total Comers | Over 9.5 => corners over 9.5
        Final Score: 1-1 => correct_score 1-1
        Pareggio nessuna scommessa: 1 => draw_no_bet 1
        Teams to Score: Both Teams => btts yes
        Tutte e due le squadre segnano | No => btts no
        Draw HT / Man City FT => ht_ft X/1
        FT Man City / HT Draw => ht_ft X/1
        X 1T + 2 FINALE: SI => ht_ft X/2
        Win/Draw/Win | Man Utd => result 2
        More than two goals => goals over 2.5
        8TTS: No => btts no
        U/O0,51°TEMPO:OVER => goals_1h over 0.5
        1X2 con Handicap (-l) | X => handicap X -1
        1X2 & Over/Under 1.5 Home & Over 1.5 => combo 1+over 1.5
        A goal in the second half => goals_2h over 0.5
        No Goal in 1st Half => goals_1h under 0.5
        Esito Finale: Pari => result X
        Man City -1 | 3-Way Spread => handicap 1 -1
        Totale gol / Più di 1.5 => goals over 1.5
        Either Team To Win => double_chance 12
        Both teams to score & no draw => combo 12+gg
        Più/Meno 2,5 gol | Meno => goals under 2.5
        Tre o più gol => goals over 2.5
        Nessun gol nel primo tempo => goals_1h under 0.5
        Man Utd a segno | Sì => goals_away over 0.5
        Man Utd to score 1-2 goals => multigoal_away 1-2
        Multigol 1/3: SI => multigoal 1-3
        N. Calci d'Angolo U/O 9,5: OVER => corners over 9.5
        Giocatore riceve un'ammonizione | Sam Long => player_card yes Sam Long
        Marcatore O REILLY N. => scorer yes 1 O REILLY N.
        U/O 1.5 TIRI GIROUD O => player_shots over 1.5 GIROUD
        SIMEONE G. AMMONITO: SI => player_card yes SIMEONE G.
        `),
    )("%s", (printed, expected) => expect(summary(read(printed))).toBe(expected));
});

describe("any other market keeps its printed words", () => {
    test.each(
        table(`
        Marcatore Plus | KANE H.
        KANE H. MARCATORE PIÙ DUO: SI
        KANE H. MARCATORE: NO
        Ultimo Marcatore | KANE H.
        KANE H. SEGNA O FA ASSIST: SI
        KANE H. U/O 1.5 FALLI SUBITI: OVER
        Harry Kane 1+ Headed Shots on Target
        CALCI ANGOLO 1X2: 1
        PRIMA A 10 CALCI D'ANGOLO: TEAM 1
        Over 35.5 | Booking Points
        Over 3.5 | Total Nutmegs
        U/O 0.5 NEI PRIMI 10 MIN: OVER
        COMBO U/O 1.5 1T + U/O 2.5 2T: UNDER + UNDER
        1X2 1T + U/O 2.5: 1 + OVER
        1 + OVER 1.5 CASA
        1 O OVER 1.5: NO
        MULTIGOL 1-3: NO
        MULTIGOL: 7+
        RISULTATO ESATTO: 1-0 / 2-0 / 3-0
        SQUADRA 1 SEGNA NEI 2 TEMPI: SI
        Man City | To Qualify
        Man City -0.5 | Asian Handicap (0-1)
        Rest of Match Goals | Over 0.5
        Anytime Correct Score | 1-0
        Sam Long | First Player Booked
        Coach to be Booked | Pep Guardiola
        Man City | Win to Nil
        Man City | To Lead At Any Time
        Man City | To Lift The Cup
        Man City to concede 2+ goals
        Sam Long to Block 2+ Shots
        Man City | Moneyline (2-way)
        Yes | Both Teams to Score in Both Halves
        Teams to Score | Man City Only
        ESITO 1 PRIMO TEMPO O 1 FINALE: SI
        Chi segna il primo gol? | Man Utd
        X 1T + 1X FINALE: SI
        MULTIGOAL MULTIESITI: 0
        SIMEONE D. AMMONITO: SI
        Mister Rossi ammonito
        Defender to score
        Man City to win by 1
        Goal 1-15 | Yes
        Man City First Goalscorer | Sam Long
        Man City vince la finale
        1X2 + U/O 1.5 CASA: X + OVER
        KANE H. O SAKA B. MARCATORE: SI
        Sam Long to Receive 2+ Fouls
        Over 24.5 | Multicorners
        `),
    )("%s", (printed) => expect(read(printed)).toMatchObject({ market: "other", pick: printed.replace(" | ", " ") }));
});

test.each([
    "Steven Davis",
    "Vincenzo Grifo",
    "Héctor Moreno",
    "Ángel di María",
    "Massimo Coda",
    "Min-Jae Kim",
    "Son",
    "Pari",
    "PARI F.",
    "Cengiz Under",
    "Even Hovland",
    "Perry Ng",
    "Che Adams",
    "Micky van de Ven",
    "Dong-Won Ji",
    "DELL'ORCO C.",
    "Lee Kang-In",
    "Hwang In-Beom",
    "Nico O Reilly",
    "A. N'Diaye",
    "ALBRIGHTON MARC",
    "HAALAND E",
    "GIROUD O",
])("%s is a name, though it holds words of bets", (player) =>
    expect(summary(read(`${player} | Anytime Goalscorer`))).toBe(`scorer yes 1 ${player}`),
);

test.each([
    ["Bodo/Glimt Total Goals: Over 1.5", "goals_away over 1.5"],
    ["HT/FT: Bodo/Glimt / Bodo/Glimt", "ht_ft 2/2"],
    ["HT/FT: Paris Saint-Germain - Bodo/Glimt", "ht_ft 1/2"],
])("a slash or a dash in a team's name joins no picks: %s", (printed, expected) => {
    const bet = readBet([printed], { sideOf: createSideMatcher({ home: "Paris Saint-Germain", away: "Bodo/Glimt" }) });
    expect(summary(bet)).toBe(expected);
});

test.each([
    ["DC United", "DC United or Draw", "double_chance X2"],
    ["DC United", "DC: 1X", "double_chance 1X"],
    ["Go Ahead Eagles", "Go Ahead Eagles +1.5 Asian Handicap", "asian_handicap 2 1.5"],
    ["Casa Pia", "Casa Pia Over 0.5 Goals", "goals_away over 0.5"],
    ["Casa Pia", "U/O 1,5 CASA: OVER", "goals_home over 1.5"],
    ["1860 Munich", "1860 Munich +1 Handicap Result", "handicap 2 -1"],
    ["Schalke", "Correct Score: Schalke 04 2-1", "correct_score 1-2"],
    ["Mainz", "Match Result: 1. FSV Mainz 05", "result 2"],
    ["Roma", "Roman Yaremchuk Over 1.5 Shots", "player_shots over 1.5 Roman Yaremchuk"],
    ["Milan", "Milani to score", "goals_away over 0.5 market? pick? line?"],
    ["Bayer Leverkusen", "BayerLeverkusensegna: Sì", "goals_away over 0.5"],
    ["Bologna", "Marcatore: Orsolini R. (Bologna)", "scorer yes 1 Orsolini R."],
])("separates the away team %s from the bet in %s", (away, printed, expected) => {
    expect(summary(readBet([printed], { sideOf: createSideMatcher({ home: "Ajax", away }) }))).toBe(expected);
});

test.each(["Spagna", "Spagna U21", "Spagna Under 21"])(
    "resolves %s to the away team of an under-21 fixture",
    (pick) => {
        const matchSide = createSideMatcher({ home: "Italia U21", away: "Spagna U21" });
        expect(summary(readBet(["Risultato finale", pick], { sideOf: matchSide }))).toBe("result 2");
    },
);

test("a bet that counts extra time is another market, with ours beside it", () => {
    expect(read("KANE H. SEGNA O SUO SOSTITUTO INCL. T.S.: SI")).toMatchObject({
        market: "other",
        inNormalTime: { market: "scorer", withSubstitute: true },
    });
});

describe("a field is in doubt", () => {
    test.each([
        ["OVER 9,5 1° TEMPO", { line: "implausible" }],
        ["U/O 25: OVER", { line: "implausible" }],
        ["Over 2.5 | Over/Under 3.5", { line: "unreadable" }],
        ["ESITO FINALE 1X2", { pick: "unreadable" }],
        ["DOPPIA CHANCE | 2", { pick: "unreadable" }],
        ["Both Teams to Score", { pick: "unreadable" }],
        ["Anytime Goalscorer", { player: "unreadable" }],
        ["HANDICAP ASIATICO -1,5: 2", { line: "ambiguous" }],
        ["Draw -1 | Handicap Result", { line: "ambiguous" }],
        ["1X2 + GG/NG: 1", { pick: "unreadable" }],
        ["Head Scorers | Yes", { player: "unreadable" }],
        ["Asian Handicap -0.75 | 2 AH -0.75", { line: "ambiguous" }],
        ["ROSSI M. (ALL.) AMMONITO: SI", { market: "unreadable" }],
        ["Tom Webb Bookmakers | Match Result | Man City", { market: "ambiguous" }],
        ["+ CORRECT SCORE 1-1", { market: "unreadable" }],
        ["Combo Chance: X o GC", { market: "unreadable" }],
        ["Tiri deviati | Over 5,5", { market: "ambiguous" }],
        ["Man City to win and both teams to score No", { pick: "ambiguous" }],
        ["Man City / Over 1.5", { market: "ambiguous", pick: "ambiguous", line: "ambiguous" }],
        ["Handicap 1 (-1)", { market: "ambiguous" }],
        ["1X2 HANDICAP (1): 2", { line: "ambiguous" }],
        ["Over 1.5 | Team Total Goals", { market: "ambiguous" }],
        ["U/O 3,5 CXRNXR: OVER", { market: "unreadable" }],
        ["U/O 2.5 >", { pick: "unreadable" }],
        ["NO 145 | OVER 7.5 | TOTAL SHOTS ON TARGET", { pick: "unreadable", line: "unreadable" }],
        ["UNDER/OVER 2.5 | + UNDER", { market: "unreadable" }],
        ["Won | Total Shots | Under 26.5", { market: "ambiguous", line: "implausible" }],
        ["Leg 2 | Total Fouls | Under 24.5", { market: "ambiguous", line: "unreadable" }],
        ["1T Over 0,5 + Gol", { market: "ambiguous" }],
        ["1T U/O 0,5 + GG/NG: OVER + GG", { market: "ambiguous" }],
        ["1st Half Man City & Over 2.5", { market: "ambiguous" }],
        ["Asian Handicap | Man City ( 1.5)", { line: "ambiguous" }],
        ["Asian Handicap -1.5 | Man City 1.5", { line: "ambiguous" }],
        ["Asian Handicap | Man Utd 0.0, 0.5", { line: "ambiguous" }],
        ["HANDICAP ASIATICO 0,75: 1", { line: "ambiguous" }],
        ["Asian Handicap | (+1.25)", { pick: "unreadable", line: "unreadable" }],
        ["Asian Handicap | 1 | Man Utd (+1.25)", { pick: "unreadable", line: "unreadable" }],
        ["Handicap Result | (+1)", { pick: "unreadable", line: "ambiguous" }],
    ])("%s", (printed, doubts) => expect(read(printed).doubts).toMatchObject(doubts));
});
