import { openedMessage } from "../../core/messaging/drafts";
import { MESSAGE_KINDS } from "../../core/messaging/kinds";
import AppText from "../AppText";
import Card from "../Card";
import Stamp from "./Stamp";

/** The stamp of a draft under its kind's name; nothing until its chat has been opened. */
export default function StampCard({ draft, resend = draft }) {
    const message = openedMessage(draft);
    if (!message) return null;
    const { label } = MESSAGE_KINDS[draft.kind];
    return (
        <Card role="group" aria-label={label}>
            <AppText variant="strong">{label}</AppText>
            <Stamp message={message} resend={resend} />
        </Card>
    );
}
