import { i18n } from "@/utils/i18n";

const WORDS = {
    en: {
        title: "Test store",
        message: "No money moves. Choose what the store answers.",
        choices: { paid: "Pay", pending: "Approve it later", failed: "Decline the card" },
        cancel: "Cancel",
    },
    it: {
        title: "Store di prova",
        message: "Nessun addebito reale. Scegli che cosa risponde lo store.",
        choices: { paid: "Paga", pending: "Approva più tardi", failed: "Rifiuta la carta" },
        cancel: "Annulla",
    },
};

export const sheetWords = () => WORDS[i18n.language];
