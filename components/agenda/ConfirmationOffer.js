import { confirmationDraft } from "../../core/messaging/drafts";
import { isUpcoming } from "../../core/visits";
import { useVisit } from "../../store/appointments";
import { useSalonClock } from "../../store/clock";
import MessageOffer from "../messages/MessageOffer";

export default function ConfirmationOffer({ visitId, ...offer }) {
    const { visit } = useVisit(visitId);
    const { now } = useSalonClock();
    return (
        visit?.id === visitId &&
        isUpcoming(visit, now) && <MessageOffer draft={confirmationDraft(visit)} {...offer} />
    );
}
