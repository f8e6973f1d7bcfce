import { useEffect } from "react";
import { tapJudge } from "./judge";

const touchOf = ({ clientX, clientY, timeStamp, target }) => ({
    x: clientX,
    y: clientY,
    time: timeStamp,
    target,
});

function guardDocument() {
    const listening = new AbortController();
    const on = (type, listener) =>
        document.addEventListener(type, listener, { capture: true, signal: listening.signal });
    let isIgnoring = false;
    let firstTarget = null;

    on("pointerdown", (event) => {
        isIgnoring = tapJudge.down(touchOf(event));
        if (!isIgnoring) firstTarget = event.target;
    });
    on("pointerup", (event) => tapJudge.up(touchOf(event)));
    on("pointercancel", () => (isIgnoring = false));
    // Focus stays where the first half left it. On one and the same target, a word can still be selected.
    on("mousedown", (event) => isIgnoring && event.target !== firstTarget && event.preventDefault());
    on("click", (event) => {
        // A click from a keyboard or a screen reader has no count.
        if (isIgnoring && event.detail > 0) {
            event.preventDefault();
            event.stopPropagation();
        }
        isIgnoring = false;
    });
    return () => listening.abort();
}

/** In a browser every control acts on "click", so the second half of a double tap loses its click. */
export default function DoubleTapGuard({ children }) {
    useEffect(() => guardDocument(), []);
    return children;
}
