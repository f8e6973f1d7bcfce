import { hourWords, nearDateWords } from "../../core/dateWords";
import { formatMoney } from "../../core/money";
import { capitalize, countOf, joinList } from "../../core/text";
import { dateIn } from "../../core/time";
import { totalPrice } from "../../core/visits";
import { useSalonClock } from "../../store/clock";
import { markPaid } from "../../store/payments";
import { skipMessage, useIsSending } from "../../store/send";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import Column from "../layout/Column";
import Row, { inRow } from "../layout/Row";
import Note from "../Note";
import DraftBubble from "./DraftBubble";
import SendButton from "./SendButton";
import Stamp from "./Stamp";

function why({ kind, visits, amountCents }, { zone, today }) {
    if (kind === "birthday") return "Faz aniversário hoje";
    if (kind === "pix") return `${formatMoney(amountCents)} · ${countOf(visits.length, "atendimento")}`;
    const day = nearDateWords(dateIn(zone, visits[0].start), today);
    const when = `${day}, às ${joinList(visits.map((visit) => hourWords(zone, visit.start)))}`;
    const lead = { thanks: "Veio ", booking_accept: "Aceito: ", booking_reject: "Recusado: " }[kind] ?? "";
    return capitalize(lead + when);
}

/** One row of Para enviar. "Enviar" is at its top, so the next row's lands where her thumb already is. */
export default function DueCard({ draft, message, charged = [] }) {
    const clock = useSalonClock();
    const isSending = useIsSending();
    const { name, phone } = draft.client;
    const chargedPart = charged.length < draft.visits.length ? ` (${formatMoney(totalPrice(charged))})` : "";
    return (
        <Card role="group" aria-label={name}>
            <Row style={{ alignItems: "flex-start" }}>
                <Column gap="xs" style={inRow.fill}>
                    <AppText variant="strong" numberOfLines={2}>
                        {name}
                    </AppText>
                    <Note>
                        {why(draft, clock)}
                        {phone ? "" : " · sem telefone"}
                    </Note>
                </Column>
                {!message && <SendButton draft={draft} title="Enviar" label={`Enviar para ${name}`} />}
            </Row>
            {message ? <Stamp message={message} resend={draft} /> : <DraftBubble draft={draft} />}
            {charged.length > 0 && (
                <Button title={`Marcar como pago${chargedPart}`} small onPress={() => markPaid(charged)} />
            )}
            {!message && (
                <Row>
                    <Button
                        title="Pular"
                        label={`Pular ${name}`}
                        kind="plain"
                        small
                        disabled={isSending}
                        onPress={() => skipMessage(draft)}
                    />
                </Row>
            )}
        </Card>
    );
}
