import { momentWords } from "../core/dateWords";
import { replyDraft, toClient } from "../core/messaging/drafts";
import { formatPhone } from "../core/phone";
import { REQUEST_LABELS, termsWords } from "../core/requests";
import { capitalize } from "../core/text";
import { serviceWords } from "../core/visits";
import { useSalonClock } from "../store/clock";
import { statusTones, tones } from "../theme";
import AppText from "./AppText";
import ItemCard from "./ItemCard";
import SendButton from "./messages/SendButton";
import { SendOrStamp } from "./messages/Stamp";
import Note from "./Note";
import RequestDecision from "./RequestDecision";
import Tag from "./Tag";

export default function RequestCard({ request, onDecided }) {
    const { zone, today } = useSalonClock();
    const { status } = request;
    const reply = replyDraft(request);
    return (
        <ItemCard
            title={request.clientName}
            detail={`${formatPhone(request.clientPhone)} · pediu ${momentWords(zone, request.createdAt, today)}`}
            tone={tones[statusTones[status]]}
            action={<Tag tone={statusTones[status]}>{REQUEST_LABELS[status]}</Tag>}
        >
            <AppText variant="strong">
                {capitalize(momentWords(zone, request.start, today))} · {serviceWords(request)}
            </AppText>
            <Note>{termsWords(request)}</Note>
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
