import { momentWords } from "../../core/dateWords";
import { sum } from "../../core/lists";
import { formatMoney } from "../../core/money";
import { capitalize, countOf, joinList } from "../../core/text";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import ReasonSheet from "./ReasonSheet";

/** Lists the visits and pending requests under a block. It answers true once they are called off, and false if she keeps them. */
export default function DayOffSheet({ visits, requests, ...sheet }) {
    const { zone, today } = useSalonClock();
    const received = sum(visits, ({ heldCents }) => heldCents);
    const line = (start, words) => `${capitalize(momentWords(zone, start, today))} · ${words}`;
    const list = [
        ...visits.map(({ start, client }) => line(start, client.name)),
        ...requests.map(({ start, clientName }) => line(start, `${clientName} (pedido)`)),
    ].join("\n");
    const actions = [
        visits.length > 0 && `desmarcar ${countOf(visits.length, "horário")}`,
        requests.length > 0 && `recusar ${countOf(requests.length, "pedido")}`,
    ];
    const money = `Você já recebeu ${formatMoney(received)}, e o valor fica de crédito para quem pagou.`;
    return (
        <ReasonSheet
            kind="cancellation"
            title={`${capitalize(joinList(actions.filter(Boolean)))}?`}
            message={received > 0 ? `${list}\n\n${money}` : list}
            submit={{ title: "Desmarcar e avisar" }}
            after={<Button title="Bloquear sem desmarcar" onPress={() => sheet.answer(false)} />}
            {...sheet}
        />
    );
}
