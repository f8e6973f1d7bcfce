import { useMessageText } from "../../store/send";
import ChatBubble from "./ChatBubble";

export default function DraftBubble({ draft }) {
    return <ChatBubble text={useMessageText(draft)} />;
}
