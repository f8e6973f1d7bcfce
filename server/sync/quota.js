import { QUOTAS } from "../../core/limits.js";
import { sum } from "../../core/lists.js";
import { growthOf } from "./storageUse.js";

/** An edit or a payment may go this far past a quota of bytes, so that a full account can still cancel, receive and remove. */
const EDIT_MARGIN = 1.1;

const megabytes = (bytes) => `${bytes / 2 ** 20} MB`;

/** Why an account with this `use` has no room for `record` in place of `replaced`, in words for her; or nothing. */
export function quotaFault(use, record, replaced) {
    const growth = growthOf(record, replaced);
    const isOver = (used, quota) =>
        growth.bytes > 0 &&
        used + growth.bytes > quota * (replaced || record.type === "payment" ? EDIT_MARGIN : 1);
    if (
        isOver(
            sum([...use.values()], ({ bytes }) => bytes),
            QUOTAS.accountBytes,
        )
    )
        return `a conta chegou ao limite de ${megabytes(QUOTAS.accountBytes)}`;

    const quota = QUOTAS.byType[record.type];
    if (!quota || record.deleted) return undefined;
    const { live = 0, bytes = 0 } = use.get(record.type) ?? {};
    if (growth.live > 0 && live >= quota.records) return `limite de ${quota.records} registros deste tipo`;
    return isOver(bytes, quota.bytes)
        ? `limite de ${megabytes(quota.bytes)} para este tipo de registro`
        : undefined;
}
