import { listSizeProblem } from "../../core/messaging/messageLists.js";
import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { patch, put } from "../writes.js";

export function startList(tx, list) {
    const problem = listSizeProblem(list.clientIds.length);
    if (problem) throw new Refusal(problem);
    return put(tx, "messageList", { ...list, createdAt: toIso(tx.now) });
}

export const resumeList = (tx, id, today) => patch(tx, "messageList", id, { resumedOn: today });

export const endList = (tx, id) => patch(tx, "messageList", id, { endedAt: toIso(tx.now) });
