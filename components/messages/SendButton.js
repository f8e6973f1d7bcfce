import { sendMessage } from "../../store/messages/send";
import Button from "../Button";
import Shortcut from "../Shortcut";

/** The one control that opens a client's chat: a pill or, when `round`, a circle. A deleted client has none. */
export default function SendButton({ draft, round, icon = "logo-whatsapp", ...props }) {
    if (draft.client.deletedAt) return null;
    const shared = { icon, onPress: () => sendMessage(draft), ...props };
    return round ? <Shortcut isChat {...shared} /> : <Button kind="chat" {...shared} />;
}
