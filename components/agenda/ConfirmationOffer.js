import { confirmationDraft } from "../../core/messaging/drafts";
import { isUpcoming } from "../../core/visits";
import { useSalonClock } from "../../store/runtime/clock";
import MessageOffer from "../messages/MessageOffer";

export default function ConfirmationOffer({ visit, ...offer }) {
    const { now } = useSalonClock();
    return isUpcoming(visit, now) && <MessageOffer draft={confirmationDraft(visit)} {...offer} />;
}
