import { useState } from "react";
import { momentWords } from "../core/dateWords";
import { replyDraft } from "../core/messaging/drafts";
import { formatPhone } from "../core/phone";
import { REQUEST_LABELS, termsWords } from "../core/requests";
import { capitalize } from "../core/text";
import { serviceWords } from "../core/visits";
import { useSalonClock } from "../store/clock";
import { explain } from "../store/errors";
import { acceptRequest, rejectRequest } from "../store/requests";
import { statusTones, tones } from "../theme";
import AppText from "./AppText";
import Button from "./Button";
import ItemCard from "./ItemCard";
import Row, { inRow } from "./layout/Row";
import { SendOrStamp } from "./messages/Stamp";
import Note from "./Note";
import Notice from "./Notice";
import Tag from "./Tag";

function Decision({ request, onDecided }) {
    const [problem, setProblem] = useState(null);

    async function accept() {
        try {
            if (await acceptRequest(request)) onDecided();
        } catch (error) {
            setProblem(explain(error).message);
        }
    }

    return (
        <>
            <Notice tone="danger" text={problem} />
            <Row wrap>
                <Button
                    title="Recusar"
                    style={inRow.grow}
                    onPress={async () => (await rejectRequest(request)) && onDecided()}
                />
                <Button title="Aceitar" kind="primary" isSlow style={inRow.grow} onPress={accept} />
            </Row>
        </>
    );
}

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
            {status === "pending" && <Decision request={request} onDecided={onDecided} />}
            {reply && <SendOrStamp draft={reply} />}
        </ItemCard>
    );
}
