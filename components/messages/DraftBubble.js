import { holeIn } from "../../core/messaging/compose";
import { useSetup } from "../../store/book";
import { useMessageText } from "../../store/send";
import Notice from "../Notice";
import ChatBubble from "./ChatBubble";

export default function DraftBubble({ draft }) {
    const text = useMessageText(draft);
    const hole = holeIn(draft, useSetup());
    return hole ? <Notice text={hole} /> : <ChatBubble text={text} />;
}
