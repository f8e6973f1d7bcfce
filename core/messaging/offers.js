import { ascending } from "../lists.js";
import { toClient } from "./drafts.js";
import { kindOf, MESSAGE_KINDS } from "./kinds.js";
import { settlingStamp } from "./stamps.js";
import { isOwn, ownDraft } from "./templates.js";

const MOST_LIKELY = 3;

/**
 * "Mensagem": up to three drafts that are `likely` now, and the `others` that make sense, her own first.
 * `situation` has the `client`, the `visit` in view or her next with its `sameDay`, the visit that was `served`,
 * her `notices`, the `unpaid` visits, the `freeDays` and the `clock`.
 */
export function offersFor(situation, templates) {
    const { client, visit } = situation;
    const drafts = Object.values(MESSAGE_KINDS)
        .map(({ offer }) => offer?.(situation))
        .filter(Boolean);
    const likely = drafts
        .filter((draft) => kindOf(draft).isLikely?.(situation) && !settlingStamp(draft))
        .sort(ascending((draft) => kindOf(draft).moment !== "change"))
        .slice(0, MOST_LIKELY);
    const others = [
        ...templates.filter(isOwn).map((template) => ownDraft(template, client, visit)),
        ...drafts.filter((draft) => !likely.includes(draft)),
        toClient("chat", client),
    ];
    return { client, likely, others };
}
