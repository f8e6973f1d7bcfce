import { splitUnbreakable } from "../core/text";

const glued = (piece) => piece.replace(/ /g, "\u00A0").replace(/-/g, "-\u2060");

/** Text whose amounts and phone numbers each stay on one line. */
export const unbroken = (text) =>
    splitUnbreakable(text)
        .map((piece, index) => (index % 2 ? glued(piece) : piece))
        .join("");
