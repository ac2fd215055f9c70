const COUNTED_IT = "gol|goal|reti|tiri|assist|parate|falli|cartellini|gialli|ammonizioni|CORNERS|segna|segnato";
const COUNTED_EN = "goal|goals|shots|assists|saves|fouls|cards|yellows|bookings|CORNERS|score|scores|scored";

/** Grammatical roles in which an unexplained word changes the question. UNEXPLAINED stands for that word. */
export const UNEXPLAINED_ROLES = {
    /** The quantity that is requested: "quanti spettatori", "average attendance". */
    quantity: {
        it: `(quanti|quante|numero di|media|media di|percentuale|percentuale di|statistiche|classifica) UNEXPLAINED,
            (fa|fanno|fatto|ha|hanno|con) (piu|meno) UNEXPLAINED, UNEXPLAINED (media|medi|medio|medie|totali),
            UNEXPLAINED [NAME] a partita`,
        en: `(many|number of|average|avg|total|fewest|START most|the most|with most) UNEXPLAINED,
            UNEXPLAINED (stats|statistics|numbers|rate|percent|percentage|count|average),
            UNEXPLAINED (per|a) (game|match|90)`,
    },
    /** A subset of a tracked statistic: "gol su punizione", "cards for dissent". */
    modifier: {
        it: `(${COUNTED_IT}) (di|da|dal|dalla|su|per|in|col|con) [il|la|l] UNEXPLAINED`,
        en: `(${COUNTED_EN}) (from|with|off|for|via) [a|the|his] UNEXPLAINED,
            (many|most) UNEXPLAINED [UNEXPLAINED] (${COUNTED_EN}), START UNEXPLAINED goals`,
    },
    /** A location that is not a stadium: "che tempo fa al mare". */
    location: { it: `(a|al|alla|in) UNEXPLAINED`, en: `(at|in) [the] UNEXPLAINED` },
    /** The attribute or event that an open question is about: "che modulo", "when is Kane back". */
    attribute: {
        it: `(che|quale|quali|qual e il|qual e la|chi e il|chi e l|quanto e) UNEXPLAINED,
            START (perche|dove|quando|quanto|cosa|chi) ... UNEXPLAINED`,
        en: `(what|which|who is the) UNEXPLAINED, START (why|where|when|what|who|how much) ... UNEXPLAINED`,
    },
};
