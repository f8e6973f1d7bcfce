import { NavigationContext, useFocusEffect } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useState } from "react";
import { sharingEqualParts } from "../../core/lists";
import { readBook, useBook } from "./book";

const shownFor = new WeakMap();

/** What to show when `outcome` follows what is `shown`: that same object if nothing has changed. */
function following(shown, outcome) {
    if (outcome.error) return outcome;
    if (shownFor.get(shown) === outcome) return shown;
    const data = sharingEqualParts(shown.data, outcome.data);
    const next = data === shown.data && !shown.error ? shown : { data };
    shownFor.set(next, outcome);
    return next;
}

function useAnswer(query, args, canWait) {
    const queries = useBook((state) => state.queries);
    // Sheets and the menu are on no screen, and always count as in view.
    const screen = useContext(NavigationContext);
    const argsText = JSON.stringify(args);
    const [outcome, setOutcome] = useState({});
    const atHand = queries?.peek(query, argsText);
    const current = atHand ? following(outcome, atHand) : outcome;
    if (current !== outcome) setOutcome(current);

    useEffect(() => {
        if (!queries) return undefined;
        const stops = [
            queries.watch(query, argsText, {
                isInView: () => !canWait && (screen?.isFocused() ?? true),
                onOutcome: (next) => setOutcome((last) => following(last, next)),
            }),
            screen?.addListener("focus", queries.refresh),
        ];
        return () => stops.forEach((stop) => stop?.());
    }, [queries, query, argsText, screen, canWait]);

    if (current.error) throw current.error;
    return current.data;
}

/**
 * The answer of `query(sql, ...args)`, read again whenever the arguments, or the tables that it read, change.
 * It is undefined until the first answer, and keeps the last one while the next is on its way.
 * An answer equal to the last one draws nothing again.
 */
export const useQuery = (query, ...args) => useAnswer(query, args, false);

/** The same, for an answer that nobody is waiting for, such as a badge's: it is read after the screen's own. */
export const useLateQuery = (query, ...args) => useAnswer(query, args, true);

/** Keeps at hand an answer that she is likely to ask for next, without drawing anything. */
export function useReadAhead(query, ...args) {
    const queries = useBook((state) => state.queries);
    const argsText = JSON.stringify(args);
    useEffect(
        () => queries?.watch(query, argsText, { isInView: () => false, onOutcome() {} }),
        [queries, query, argsText],
    );
}

/** Reads a query and then calls `show`, so that the screen which it opens is drawn once, with the answer at hand. */
export async function readThen(show, query, ...args) {
    let stop;
    await new Promise((onOutcome) => {
        stop = useBook
            .getState()
            .queries.watch(query, JSON.stringify(args), { isInView: () => true, onOutcome });
    });
    show();
    setTimeout(stop);
}

/** Whether this screen is in view and has read what changed while it wasn't. Call it after the screen's queries. */
export function useIsCaughtUp() {
    const [isCaughtUp, setCaughtUp] = useState(false);
    useFocusEffect(
        useCallback(() => {
            let isInView = true;
            // Reads take turns, so this one comes after those that the focus has started.
            readBook(() => setCaughtUp(isInView));
            return () => setCaughtUp((isInView = false));
        }, []),
    );
    return isCaughtUp;
}

export const PAGE = 30;

/** A query's limit, and a function that raises it when the rows that it is given have reached it. */
export function usePaging() {
    const [limit, setLimit] = useState(PAGE);
    return [limit, useCallback((rows) => rows?.length === limit && setLimit(limit * 2), [limit])];
}

/** For a query whose last argument is a limit: its rows so far, and a function that asks for more. */
export function usePagedQuery(query, ...args) {
    const [limit, moreAfter] = usePaging();
    const rows = useQuery(query, ...args, limit);
    return [rows, () => moreAfter(rows)];
}
