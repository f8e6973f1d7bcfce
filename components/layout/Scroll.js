import { createContext, use, useCallback, useImperativeHandle, useRef } from "react";
import { space } from "../../theme";
import { FieldScroll } from "./keyboard";
import { page } from "./page";

const ScrollContext = createContext(null);

export default function Scroll({ ref, ...props }) {
    const scroll = useRef(null);
    useImperativeHandle(ref, () => scroll.current, []);
    return (
        <ScrollContext value={scroll}>
            <FieldScroll
                ref={scroll}
                contentContainerStyle={page.content}
                keyboardShouldPersistTaps="handled"
                {...props}
            />
        </ScrollContext>
    );
}

/** A function that brings a view to the top of the Scroll around it, if there is one. */
export function useScrollToView() {
    const scroll = use(ScrollContext);
    return useCallback(
        (view) =>
            scroll &&
            view.measureLayout(scroll.current.getInnerViewRef(), (_x, y) =>
                scroll.current?.scrollTo({ y: y - space.lg }),
            ),
        [scroll],
    );
}
