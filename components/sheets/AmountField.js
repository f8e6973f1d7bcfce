import { useState } from "react";
import { amountField } from "../../core/forms/payment";
import { formatAmount } from "../../core/money";
import FieldFrame from "../inputs/FieldFrame";
import PillInput from "../inputs/PillInput";

/**
 * An amount that follows `presetCents` until she types. `amountCents` is undefined while what she typed is no amount,
 * and `field` holds the props of its AmountField.
 */
export function useAmount(presetCents) {
    const [edited, setEdited] = useState(null);
    const typed = edited ?? formatAmount(presetCents);
    const { data: amountCents, error } = amountField.safeParse(typed);
    return { amountCents, field: { typed, error: error?.issues[0], onType: setEdited } };
}

export default function AmountField({ label, typed, error, hint, onType, children }) {
    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <PillInput
                label={label}
                icon="cash-outline"
                inputMode="decimal"
                selectTextOnFocus
                value={typed}
                isInvalid={Boolean(error)}
                onChangeText={onType}
            />
            {children}
        </FieldFrame>
    );
}
