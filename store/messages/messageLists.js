import { holeIn } from "../../core/messaging/compose";
import { ANYONE } from "../../core/messaging/drafts";
import { labelOf } from "../../core/messaging/kinds";
import { ownDraft } from "../../core/messaging/templates";
import * as edits from "../../data/edits/messageLists";
import { listCandidates } from "../../data/queries/messageLists";
import { actionOf, writeBook, writeUndoably } from "../runtime/book";
import { salonClock, useSalonClock } from "../runtime/clock";
import { useQuery } from "../runtime/useQuery";
import { useSalon } from "./send";

/** A list, still without its clients, for a template and perhaps the free `times` (`{ from, to, durationMin }`) to offer. */
export function useNewList(template, times) {
    const salon = useSalon();
    const { kind, body } = template;
    return {
        kind,
        body,
        name: labelOf(template),
        ...times,
        needsVisit: !times && Boolean(holeIn(ownDraft(template, ANYONE), salon)),
    };
}

export const useListCandidates = (list, serviceId) =>
    useQuery(listCandidates, list, serviceId, useSalonClock());

export const startList = actionOf(edits.startList);

export const resumeList = ({ id }) => writeBook(edits.resumeList, id, salonClock().today);

export const endList = ({ id, name }) => writeUndoably(`Você encerrou a lista ${name}`, edits.endList, id);
