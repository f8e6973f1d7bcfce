import { confirmationDraft } from "../../core/messaging/drafts";
import { isUpcoming } from "../../core/visits";
import { useVisit } from "../../store/agenda/appointments";
import { useSalonClock } from "../../store/runtime/clock";
import MessageOffer from "../messages/MessageOffer";

/** For a visit that was just booked: its Confirmação or, when it replaces one that was cancelled, the Remarcação. */
export default function ConfirmationOffer({ id, ...offer }) {
    const { now } = useSalonClock();
    const { visit, notices } = useVisit(id);
    return (
        visit &&
        isUpcoming(visit, now) && <MessageOffer draft={notices[0] ?? confirmationDraft(visit)} {...offer} />
    );
}
