import { stampWords } from "../../core/dateWords";
import { useSalonClock } from "../../store/clock";
import { colors } from "../../theme";
import Note from "../Note";

/** The app can't know that she pressed send, so it says only that the chat was opened. */
export default function StampText({ message }) {
    const { zone, today } = useSalonClock();
    return (
        <Note color={message.skipped ? colors.quiet : colors.chatInk}>
            {message.skipped ? "Pulada" : "Aberto no WhatsApp"} {stampWords(zone, message.sentAt, today)}
        </Note>
    );
}
