import { isBusinessUnsent } from "../../data/queries/link";
import { useSync } from "../account/sync";
import { useQuery } from "../runtime/useQuery";

/** Read again after each sync, which empties the queue without changing the book. */
export const useIsLinkBehind = () =>
    useQuery(
        isBusinessUnsent,
        useSync((state) => state.rounds),
    );
