import { hourWords, nearDateWords } from "../../core/dateWords";
import { formatMoney } from "../../core/money";
import { totalBalance } from "../../core/payments";
import { capitalize, countOf, joinList } from "../../core/text";
import { dateIn } from "../../core/time";
import { useSalonClock } from "../../store/clock";
import { markPaid } from "../../store/payments";
import { skipMessage } from "../../store/send";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import Column from "../layout/Column";
import Row, { inRow } from "../layout/Row";
import Note from "../Note";
import DraftBubble from "./DraftBubble";
import GreetingPrompt from "./GreetingPrompt";
import SendButton from "./SendButton";
import Stamp from "./Stamp";

function why({ kind, visits, amountCents, date }, { zone, today }) {
    if (kind === "birthday")
        return date === today ? "Faz aniversário hoje" : `Fez aniversário ${nearDateWords(date, today)}`;
    if (kind === "pix") {
        const part = amountCents < totalBalance(visits) ? ` de ${formatMoney(totalBalance(visits))}` : "";
        return `${formatMoney(amountCents)}${part} · ${countOf(visits.length, "atendimento")}`;
    }
    const day = nearDateWords(dateIn(zone, visits[0].start), today);
    const when = `${day}, às ${joinList(visits.map((visit) => hourWords(zone, visit.start)))}`;
    const lead = { thanks: "Veio ", booking_accept: "Aceito: ", booking_reject: "Recusado: " }[kind] ?? "";
    return capitalize(lead + when);
}

/** One row of Para enviar. "Enviar" is at its top, so the next row's lands where her thumb already is. */
export default function DueCard({ draft, stamp }) {
    const clock = useSalonClock();
    const { name, phone } = draft.client;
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
                {!stamp && <SendButton draft={draft} title="Enviar" label={`Enviar para ${name}`} />}
            </Row>
            {stamp ? <Stamp stamp={stamp} draft={draft} /> : <DraftBubble draft={draft} />}
            {!stamp && (
                <Row wrap>
                    <Button
                        title="Pular"
                        label={`Pular ${name}`}
                        kind="plain"
                        small
                        onPress={() => skipMessage(draft)}
                    />
                    <GreetingPrompt client={draft.client} />
                    {draft.kind === "pix" && (
                        <Button title="Marcar como pago" small onPress={() => markPaid(draft.visits)} />
                    )}
                </Row>
            )}
        </Card>
    );
}
