import { useState } from "react";
import { chargeAmount } from "../../core/forms/appointment";
import { formatAmount, formatMoney } from "../../core/money";
import { totalBalance, totalPrice } from "../../core/payments";
import Chip from "../inputs/Chip";
import FieldFrame from "../inputs/FieldFrame";
import PillInput from "../inputs/PillInput";
import Row from "../layout/Row";

/**
 * The amount of a charge or a payment for `visits`, starting from `presetCents` or from what is owed.
 * `amount` is `{ amountCents, isDeposit }`, or undefined while what she typed is no amount.
 */
export function useAmount(visits, presetCents) {
    const [edited, setEdited] = useState(null);
    const [isDeposit, setDeposit] = useState(true);
    const typed = edited ?? formatAmount(presetCents ?? totalBalance(visits));
    const { data: amountCents, error } = chargeAmount.safeParse(typed);
    const amount = error ? undefined : { amountCents, isDeposit };
    return {
        amount,
        field: { visits, amount, typed, error: error?.issues[0], onType: setEdited, onSwitch: setDeposit },
    };
}

function outcomeWords(visits, amount) {
    const left = totalBalance(visits) - amount.amountCents;
    if (left === 0) return "";
    if (left > 0 && amount.isDeposit) return `Ainda faltam ${formatMoney(left)}.`;
    return `O preço passa de ${formatMoney(totalPrice(visits))} para ${formatMoney(totalPrice(visits) - left)}.`;
}

export default function AmountField({ label, visits, amount, typed, error, onType, onSwitch }) {
    return (
        <FieldFrame label={label} error={error} hint={amount && outcomeWords(visits, amount)}>
            <PillInput
                label={label}
                icon="cash-outline"
                inputMode="decimal"
                selectTextOnFocus
                value={typed}
                isInvalid={Boolean(error)}
                onChangeText={onType}
            />
            {amount?.amountCents < totalBalance(visits) && (
                <Row role="radiogroup" aria-label="Este valor é">
                    <Chip role="radio" title="Sinal" isOn={amount.isDeposit} onPress={() => onSwitch(true)} />
                    <Chip
                        role="radio"
                        title="Desconto"
                        isOn={!amount.isDeposit}
                        onPress={() => onSwitch(false)}
                    />
                </Row>
            )}
        </FieldFrame>
    );
}
