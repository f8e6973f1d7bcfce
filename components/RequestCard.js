import { momentWords } from "../core/dateWords";
import { replyDraft, toClient } from "../core/messaging/drafts";
import { formatPhone } from "../core/phone";
import { REQUEST_LABELS, termsWords } from "../core/requests";
import { capitalize } from "../core/text";
import { serviceWords, STATUS_LABELS } from "../core/visits";
import { useSalonClock } from "../store/runtime/clock";
import { statusTones, tones } from "../theme";
import AppText from "./AppText";
import ItemCard from "./ItemCard";
import SendButton from "./messages/SendButton";
import { SendOrStamp } from "./messages/Stamp";
import Note from "./Note";
import RequestDecision from "./RequestDecision";
import Tag from "./Tag";

/** An accepted request reads as its visit stands now. */
function tagOf({ status, visit }) {
    if (status === "accepted" && !visit) return { status: "cancelled", label: "Excluído" };
    if (visit && visit.status !== "scheduled")
        return { status: visit.status, label: STATUS_LABELS[visit.status] };
    return { status, label: REQUEST_LABELS[status] };
}

export default function RequestCard({ request, onDecided }) {
    const { zone, today } = useSalonClock();
    const { status } = request;
    const shown = request.visit ?? request;
    const tag = tagOf(request);
    const reply = replyDraft(request);
    return (
        <ItemCard
            title={request.clientName}
            detail={`${formatPhone(request.clientPhone)} · pediu ${momentWords(zone, request.createdAt, today)}`}
            tone={tones[statusTones[tag.status]]}
            action={<Tag tone={statusTones[tag.status]}>{tag.label}</Tag>}
        >
            <AppText variant="strong">
                {capitalize(momentWords(zone, shown.start, today))} · {serviceWords(shown)}
            </AppText>
            <Note>{termsWords(shown)}</Note>
            {shown.start !== request.start && (
                <Note>O pedido era para {momentWords(zone, request.start, today)}</Note>
            )}
            {Boolean(request.rejectReason) && <Note>Motivo: {request.rejectReason}</Note>}
            {status === "pending" && (
                <>
                    <RequestDecision request={request} onDecided={onDecided} />
                    <SendButton
                        draft={toClient("chat", { name: request.clientName, phone: request.clientPhone })}
                        title="Conversar"
                        label={`Conversar com ${request.clientName}`}
                        small
                    />
                </>
            )}
            {reply && <SendOrStamp draft={reply} />}
        </ItemCard>
    );
}
