/** A photo as a part of a form. React Native reads the file itself as it sends. */
export const formFile = async (uri) => ({ uri, name: "slip.jpg", type: "image/jpeg" });
