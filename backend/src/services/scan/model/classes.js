/** The class for a run of characters that is blurred or covered. */
export const ILLEGIBLE = "\uFFFD";

/** The output classes of slip-recogniser.onnx, by index. Index 0 is the CTC blank, and the last is a space. */
export const CLASSES = [
    "",
    ..."0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz",
    ..."!#$%&'()*+,-./:;<=>?@[]|°£€•",
    ..."àáäçèéìíñòóöùúüÀÈÉÌÑÒÖÙÜ",
    ILLEGIBLE,
    " ",
];
