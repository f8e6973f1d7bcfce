import { tones } from "../../theme";
import IconButton from "../IconButton";
import ItemCard from "../ItemCard";
import { DraftBubble } from "./ChatBubble";
import { SendOrStamp } from "./Stamp";

/** Right after she books, moves, accepts or rejects: the message that follows from it, one tap away. */
export default function MessageOffer({ title, sendTitle, draft, onDismiss, children }) {
    return (
        <ItemCard
            title={title}
            detail={draft.client.name}
            tone={tones.good}
            action={onDismiss && <IconButton icon="close" label="Dispensar" onPress={onDismiss} />}
        >
            <DraftBubble draft={draft} />
            <SendOrStamp draft={draft} title={sendTitle} />
            {children}
        </ItemCard>
    );
}
