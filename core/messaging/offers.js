import { ascending } from "../lists.js";
import { toClient } from "./drafts.js";
import { kindOf, MESSAGE_KINDS } from "./kinds.js";
import { openedStamp } from "./stamps.js";
import { isOwn, ownDraft } from "./templates.js";

/**
 * "Mensagem": the drafts that fit a client now, likeliest first. `situation` has the `client`, the `visit` in view or
 * her next with its `sameDay`, the visit that was `served`, one that was `cancelled`, the `unpaid` ones, the `freeDays`
 * and the `clock`.
 */
export function offersFor(situation, templates) {
    const { client, visit } = situation;
    const fitting = Object.values(MESSAGE_KINDS).flatMap(({ offer, isLikely }) => {
        const draft = offer?.(situation);
        return draft ? [{ draft, isFirst: Boolean(isLikely?.(situation)) && !openedStamp(draft) }] : [];
    });
    const drafts = (isFirst) => fitting.filter((each) => each.isFirst === isFirst).map(({ draft }) => draft);
    const isChange = (draft) => kindOf(draft).moment === "change";
    return [
        ...drafts(true).sort(ascending((draft) => !isChange(draft))),
        ...templates.filter(isOwn).map((template) => ownDraft(template, client, visit)),
        ...drafts(false),
        toClient("chat", client),
    ];
}
