import { useState } from "react";
import { sum } from "../../core/lists";
import { formatMoney } from "../../core/money";
import { creditToUse, totalBalance } from "../../core/payments";
import { isOn, isUpcoming, serviceWords, totalPrice } from "../../core/visits";
import { addDoneService, useVisits } from "../../store/agenda/appointments";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import MethodButtons from "../finance/MethodButtons";
import Choices from "../inputs/Choices";
import Row, { inRow } from "../layout/Row";
import Notice from "../Notice";
import AmountField, { useAmount } from "./AmountField";
import SheetFrame from "./SheetFrame";

/** What an amount that is `over` what is owed, or under it, can mean. Only a default that changes nothing is preselected. */
function meaningsOf(over, visits, now) {
    const newPrice = (title) => ({
        title,
        changesPrice: true,
        hint: `O preço passa de ${formatMoney(totalPrice(visits))} para ${formatMoney(totalPrice(visits) + over)}.`,
    });
    if (over > 0)
        return [
            { title: "Crédito", hint: `${formatMoney(over)} ficam de crédito.` },
            newPrice("Valor maior"),
        ];
    // A fee is whatever she takes, so nothing is left of it.
    if (over === 0 || !visits.every(isOn)) return [];
    const title = visits.every((visit) => isUpcoming(visit, now)) ? "Sinal" : "Uma parte";
    return [{ title, hint: `Ainda faltam ${formatMoney(-over)}.`, isDefault: true }, newPrice("Desconto")];
}

/**
 * `onPaid` takes `{ method, amountCents, changesPrice }`, and `onForgiven` drops what her credit didn't cover. With
 * `onOwing` she may also say that nothing was paid.
 */
export default function PaymentSheet({ ids, amountCents: askedCents, onPaid, onForgiven, onOwing, answer }) {
    const visits = useVisits(ids);
    const { now } = useSalonClock();
    const owed = totalBalance(visits ?? []);
    const { amountCents, field } = useAmount(askedCents ?? owed);
    const [picked, setPicked] = useState(null);
    if (!visits) return null;
    if (owed === 0) return <SheetFrame title="Não há mais nada a receber" answer={answer} />;

    const finish = (saving) => saving.then(() => answer(true));
    const over = (amountCents ?? owed) - owed;
    const meanings = meaningsOf(over, visits, now);
    const meaning =
        meanings.find(({ title }) => title === picked) ?? meanings.find(({ isDefault }) => isDefault);
    const isUndecided = meanings.length > 0 && !meaning;
    const fromCredit = sum(visits, (visit) => visit.fromCreditCents + creditToUse(visit));

    return (
        <SheetFrame
            title="Como foi pago?"
            message={[visits[0].client.name, serviceWords(...visits)].filter(Boolean).join(" · ")}
            answer={answer}
        >
            <Notice
                text={
                    fromCredit > 0 &&
                    `O crédito paga ${formatMoney(fromCredit)}, e faltam ${formatMoney(owed)}.`
                }
            >
                <Button
                    title={`Desconto de ${formatMoney(owed)}`}
                    small
                    onPress={() => finish(onForgiven())}
                />
            </Notice>
            <AmountField
                label="Valor recebido (R$)"
                hint={
                    isUndecided
                        ? `São ${formatMoney(over)} a mais. Escolha acima o que é a diferença.`
                        : meaning?.hint
                }
                {...field}
            >
                {meanings.length > 0 && (
                    <Choices
                        label="Este valor é"
                        options={meanings.map(({ title }) => [title, title])}
                        value={meaning?.title}
                        onChange={setPicked}
                    />
                )}
            </AmountField>
            <MethodButtons
                disabled={!amountCents || isUndecided}
                onChoose={(method) =>
                    finish(onPaid({ method, amountCents, changesPrice: meaning?.changesPrice }))
                }
            />
            {onOwing && (
                <Row wrap>
                    <Button
                        title="Ainda não pagou"
                        kind="plain"
                        small
                        style={inRow.grow}
                        onPress={() => finish(onOwing())}
                    />
                    <Button
                        title="Fez mais um serviço"
                        kind="plain"
                        small
                        style={inRow.grow}
                        onPress={() => addDoneService(visits[0])}
                    />
                </Row>
            )}
        </SheetFrame>
    );
}
