export const scoreText = (pair) => pair.join("–");

/** "45+2'", or nothing where the source gives no minute. */
export const momentText = ({ minute, added }) => (minute == null ? "" : `${minute}${added ? `+${added}` : ""}'`);

/** "Kevin De Bruyne" and "K. De Bruyne" are "De Bruyne". A single name stays whole. */
export const surnameOf = (name) => name.slice(name.indexOf(" ") + 1);
