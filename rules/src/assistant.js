export const MAX_QUESTION_LENGTH = 500;
