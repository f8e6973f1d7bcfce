import { useEffect } from "react";

export { View as AboveKeyboard, ScrollView as FieldScroll } from "react-native";

/** Chrome shrinks the page for its keyboard, as index.html asks. Safari shrinks only the visual viewport, and scrolls. */
function fitVisualViewport() {
    const { height, scale } = window.visualViewport;
    // A pinch shrinks it too, and that is hers to pan.
    if (scale > 1) return;
    document.documentElement.style.height = `${height}px`;
    window.scrollTo(0, 0);
    if (document.activeElement.matches("input, textarea"))
        document.activeElement.scrollIntoView({ block: "nearest" });
}

export function KeyboardProvider({ children }) {
    useEffect(() => {
        window.visualViewport.addEventListener("resize", fitVisualViewport);
        return () => window.visualViewport.removeEventListener("resize", fitVisualViewport);
    }, []);
    return children;
}

export function useFooterLayout() {}
