import { openedMessage } from "../../core/messaging/drafts";
import SendButton from "./SendButton";
import Stamp from "./Stamp";

export default function SendOrStamp({ draft, title = "Avisar pelo WhatsApp" }) {
    const message = openedMessage(draft);
    return message ? (
        <Stamp message={message} resend={draft} />
    ) : (
        <SendButton draft={draft} title={title} small />
    );
}
