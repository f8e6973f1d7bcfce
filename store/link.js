import { isBusinessUnsent } from "../data/queries/link";
import { useSync } from "./sync";
import { useQuery } from "./useQuery";

/** Read again after each sync, which empties the queue without changing the book. */
export const useIsLinkBehind = () =>
    useQuery(
        isBusinessUnsent,
        useSync((state) => state.rounds),
    );
