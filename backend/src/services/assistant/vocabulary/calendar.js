/** Days and stretches of days, most specific first. */
export const DAY_WORDS = {
    dayAfterTomorrow: { it: `dopodomani, dopo domani`, en: `day after tomorrow` },
    dayBeforeYesterday: { it: `altro ieri, altroieri, avantieri`, en: `day before yesterday` },
    tomorrow: { it: `domani, domattina`, en: `tomorrow` },
    yesterday: { it: `ieri, iersera`, en: `yesterday, last night` },
    today: {
        it: `oggi, stasera, stanotte, stamattina, stamani, odiern(a|e|o|i), (questa|sta|in) (sera|serata),
            (questo|nel) pomeriggio, del giorno, della (serata|sera), di giornata`,
        en: `today, tonight, this (evening|afternoon|morning|lunchtime), of the (day|night), later END`,
    },
    weekend: { any: `weekend, week end`, it: `fine settimana, finesettimana` },
    midweek: { it: `infrasettimanale`, en: `midweek` },
    week: { it: `settimana, prossimi giorni`, en: `week, (next few|coming) days` },
};

export const DIRECTION_WORDS = {
    coming: {
        it: `prossima settimana, settimana prossima, prossimo (weekend|week end|fine settimana), weekend prossimo`,
        en: `next (week|weekend)`,
    },
    gone: {
        it: `scors(o|a), passat(o|a)`,
        en: `(last|past) (week|weekend|monday|tuesday|wednesday|thursday|friday|saturday|sunday)`,
    },
};

/** The words of the date ranges in understanding/date-range.js, listed so that the speller keeps them. */
export const RANGE_WORDS = {
    it: `natale, capodanno, anno, mese, mesi, settimane, giorni, inizio`,
    en: `christmas, xmas, new year, month, months, weeks, days, after, start`,
};

/** From Monday. */
export const WEEKDAYS = {
    it: ["lunedi", "martedi", "mercoledi", "giovedi", "venerdi", "sabato sab", "domenica dom"],
    en: [
        "monday mondays",
        "tuesday tuesdays tue tues",
        "wednesday wednesdays weds",
        "thursday thursdays thurs",
        "friday fridays fri",
        "saturday saturdays sat",
        "sunday sundays",
    ],
};

export const MONTHS = {
    it: [
        "gennaio gen",
        "febbraio feb",
        "marzo mar",
        "aprile apr",
        "maggio mag",
        "giugno giu",
        "luglio lug",
        "agosto",
        "settembre sett",
        "ottobre ott",
        "novembre nov",
        "dicembre dic",
    ],
    en: [
        "january jan",
        "february feb",
        "march mar",
        "april apr",
        "may",
        "june jun",
        "july jul",
        "august aug",
        "september sep sept",
        "october oct",
        "november nov",
        "december dec",
    ],
};
