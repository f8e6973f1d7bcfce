import { useEffect, useState } from "react";
import { useBook } from "./book";

/** Each query's latest run, so that two components that ask the same (a tab's count and its list) read once. */
const latestRuns = new WeakMap();

function run(book, query, args, revision) {
    const key = `${revision} ${args}`;
    if (latestRuns.get(query)?.key !== key)
        latestRuns.set(query, { key, answer: book.read(query, ...JSON.parse(args)) });
    return latestRuns.get(query).answer;
}

/**
 * The answer of `query(sql, ...args)`, read again whenever the book or the arguments change.
 * It is undefined until the first answer, and keeps the last one while the next is on its way.
 */
export function useQuery(query, ...args) {
    const { book, revision } = useBook();
    const [{ data, error }, setOutcome] = useState({});
    const argsText = JSON.stringify(args);

    useEffect(() => {
        if (!book) return undefined;
        let isWanted = true;
        run(book, query, argsText, revision).then(
            (answer) => isWanted && setOutcome({ data: answer }),
            (failure) => isWanted && setOutcome({ error: failure }),
        );
        return () => {
            isWanted = false;
        };
    }, [book, query, argsText, revision]);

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
