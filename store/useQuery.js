import { useEffect, useState } from "react";
import { useBook } from "./book";

/** Each query's latest run, so that two components that ask the same (a tab's count and its list) read once. */
const latestRuns = new WeakMap();

function run(query, args, { book, revision }) {
    const key = `${revision} ${args}`;
    if (latestRuns.get(query)?.key !== key) {
        const outcome = book.read(query, ...JSON.parse(args)).then(
            (data) => ({ data, text: JSON.stringify(data) }),
            (error) => ({ error }),
        );
        latestRuns.set(query, { key, outcome });
    }
    return latestRuns.get(query).outcome;
}

/**
 * The answer of `query(sql, ...args)`, read again whenever the book or the arguments change.
 * It is undefined until the first answer, and keeps the last one while the next is on its way.
 * An answer equal to the last one draws nothing again.
 */
export function useQuery(query, ...args) {
    const [{ data, error }, setOutcome] = useState({});
    const argsText = JSON.stringify(args);

    useEffect(() => {
        let isWanted = true;
        async function refresh(state) {
            if (!state.book) return;
            const next = await run(query, argsText, state);
            if (isWanted) setOutcome((last) => (next.error || next.text !== last.text ? next : last));
        }
        refresh(useBook.getState());
        const unsubscribe = useBook.subscribe(refresh);
        return () => {
            isWanted = false;
            unsubscribe();
        };
    }, [query, argsText]);

    if (error) throw error;
    return data;
}

const PAGE = 30;

/** For a query whose last argument is a limit: its rows so far, and a function that asks for more. */
export function usePagedQuery(query, ...args) {
    const [limit, setLimit] = useState(PAGE);
    const rows = useQuery(query, ...args, limit);
    return [rows, () => rows?.length === limit && setLimit(limit * 2)];
}
