import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { useBook } from "./book";

const isNews = (next, last) => (next.error ? next !== last : next.text !== last.text);

function useAnswer(query, args, canWait) {
    const queries = useBook((state) => state.queries);
    // Sheets and the menu are on no screen, and always count as in view.
    const screen = useContext(NavigationContext);
    const argsText = JSON.stringify(args);
    const [outcome, setOutcome] = useState({});
    const atHand = queries?.peek(query, argsText);
    if (atHand && isNews(atHand, outcome)) setOutcome(atHand);

    useEffect(() => {
        if (!queries) return undefined;
        const stops = [
            queries.watch(query, argsText, {
                isInView: () => !canWait && (screen?.isFocused() ?? true),
                onOutcome: (next) => setOutcome((last) => (isNews(next, last) ? next : last)),
            }),
            screen?.addListener("focus", queries.refresh),
        ];
        return () => stops.forEach((stop) => stop?.());
    }, [queries, query, argsText, screen, canWait]);

    if (outcome.error) throw outcome.error;
    return outcome.data;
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

export const PAGE = 30;

/** A query's limit, and a function that raises it when the rows that it is given have reached it. */
export function usePaging() {
    const [limit, setLimit] = useState(PAGE);
    return [limit, (rows) => rows?.length === limit && setLimit(limit * 2)];
}

/** For a query whose last argument is a limit: its rows so far, and a function that asks for more. */
export function usePagedQuery(query, ...args) {
    const [limit, moreAfter] = usePaging();
    const rows = useQuery(query, ...args, limit);
    return [rows, () => moreAfter(rows)];
}
