// What a person may type about their account. The app's forms and the backend's schemas both read it.
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const EMAIL_MAX_LENGTH = 254;
export const NAME_LENGTH = { min: 2, max: 30 };

const EMAIL = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;
const DISPLAY_NAME = /^(?=.*[\p{Lu}\p{Ll}])[\p{Lu}\p{Ll}\d .'’_-]+$/u;

export const tidyEmail = (text) => text.trim().toLowerCase();

export const isEmail = (email) => email.length <= EMAIL_MAX_LENGTH && EMAIL.test(email);

export const tidyDisplayName = (text) => text.normalize("NFKC").replace(/\s+/g, " ").trim();

export function isDisplayName(name) {
    return name.length >= NAME_LENGTH.min && name.length <= NAME_LENGTH.max && DISPLAY_NAME.test(name);
}
