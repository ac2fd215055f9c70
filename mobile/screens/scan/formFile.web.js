export const formFile = async (uri) => (await fetch(uri)).blob();
