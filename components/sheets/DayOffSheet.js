import { momentWords } from "../../core/dateWords";
import { sum } from "../../core/lists";
import { formatMoney } from "../../core/money";
import { capitalize, countOf } from "../../core/text";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import ReasonSheet from "./ReasonSheet";

/** Lists the visits under a block. It answers true once they are called off, and false if she keeps them. */
export default function DayOffSheet({ visits, ...sheet }) {
    const { zone, today } = useSalonClock();
    const received = sum(visits, ({ heldCents }) => heldCents);
    const list = visits
        .map(({ start, client }) => `${capitalize(momentWords(zone, start, today))} · ${client.name}`)
        .join("\n");
    const money = `Você já recebeu ${formatMoney(received)}, e o valor fica de crédito para quem pagou.`;
    return (
        <ReasonSheet
            kind="cancellation"
            title={`Desmarcar ${countOf(visits.length, "horário")}?`}
            message={received > 0 ? `${list}\n\n${money}` : list}
            submit={{ title: "Desmarcar e avisar" }}
            after={<Button title="Bloquear sem desmarcar" onPress={() => sheet.answer(false)} />}
            {...sheet}
        />
    );
}
