import { missedDraft } from "../../core/messaging/drafts";
import { isNotice } from "../../core/messaging/heard";
import { settlingStamp } from "../../core/messaging/stamps";
import { isMissed } from "../../core/visits";
import { askCancelReason, markCancelledByClient } from "../../store/agenda/appointments";
import { skipMessages } from "../../store/messages/send";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import Row, { inRow } from "../layout/Row";
import MessageOffer from "../messages/MessageOffer";
import { StampCard } from "../messages/Stamp";

const TITLES = {
    reschedule: "Horário alterado",
    cancellation: "Horário cancelado",
    booking_accept: "Horário de volta",
    missed: "Faltou",
};

function FollowUp({ visit, draft }) {
    if (settlingStamp(draft)) return <StampCard draft={draft} />;
    const isOwnCancellation = draft.kind === "cancellation" && visit.clientId === draft.client.id;
    const skip = () => skipMessages([draft]);
    return (
        <MessageOffer title={TITLES[draft.kind]} draft={draft} onDismiss={isNotice(draft) ? undefined : skip}>
            {isNotice(draft) && <Button title="Já sabe" small onPress={skip} />}
            {isOwnCancellation && (
                <Row wrap>
                    <Button
                        title="Dizer o motivo"
                        small
                        style={inRow.grow}
                        onPress={() => askCancelReason(visit)}
                    />
                    <Button
                        title="Cliente desmarcou"
                        small
                        style={inRow.grow}
                        onPress={() => markCancelledByClient(draft)}
                    />
                </Row>
            )}
        </MessageOffer>
    );
}

/** After a move, a cancellation, a no-show or a change of client: what to tell each person, one tap away. */
export default function VisitFollowUps({ visit, notices }) {
    const { now } = useSalonClock();
    return (
        [...notices, ...(isMissed(visit, now) ? [missedDraft(visit)] : [])]
            // The visit's own Confirmação shows the stamp of one that is back on.
            .filter((draft) => !(draft.kind === "booking_accept" && settlingStamp(draft)))
            .map((draft) => <FollowUp key={`${draft.kind} ${draft.client.id}`} visit={visit} draft={draft} />)
    );
}
