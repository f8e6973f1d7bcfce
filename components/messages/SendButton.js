import { sendMessage, useIsSending } from "../../store/send";
import Button from "../Button";
import Shortcut from "../Shortcut";

/** The one control that opens a client's chat: a pill or, when `round`, a circle with a caption. */
export default function SendButton({ draft, round, icon = "logo-whatsapp", ...props }) {
    const shared = { icon, disabled: useIsSending(), onPress: () => sendMessage(draft), ...props };
    return round ? <Shortcut isChat {...shared} /> : <Button kind="chat" {...shared} />;
}
