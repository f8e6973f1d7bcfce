import { splitUnbreakable } from "../core/text";

const ONE_LINE = { whiteSpace: "nowrap" };

/** A browser does it with a style, so that what she copies from the page has no hidden characters. */
export const unbroken = (text) =>
    splitUnbreakable(text).map((piece, index) =>
        index % 2 ? (
            <span key={index} style={ONE_LINE}>
                {piece}
            </span>
        ) : (
            piece
        ),
    );
