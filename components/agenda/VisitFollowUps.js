import { followUpDraft, viewsOf } from "../../core/messaging/notices";
import { settlingStamp } from "../../core/messaging/stamps";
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
    return (
        <MessageOffer title={TITLES[draft.kind]} draft={draft} onDismiss={() => skipMessages([draft])}>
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
                        onPress={() => markCancelledByClient(visit)}
                    />
                </Row>
            )}
        </MessageOffer>
    );
}

/** After a move, a cancellation, a no-show or a change of client: what to tell each person, one tap away. */
export default function VisitFollowUps({ visit }) {
    const { now } = useSalonClock();
    return (
        viewsOf(visit)
            .map((view) => followUpDraft(view, now))
            // The visit's own Confirmação shows the stamp of one that is back on.
            .filter((draft) => draft && !(draft.kind === "booking_accept" && settlingStamp(draft)))
            .map((draft) => <FollowUp key={draft.client.id} visit={visit} draft={draft} />)
    );
}
