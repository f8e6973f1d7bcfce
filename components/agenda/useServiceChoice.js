import { useState } from "react";
import { formatAmount } from "../../core/money";
import { visitTotals } from "../../core/visits";
import { useSetup } from "../../store/runtime/book";

/**
 * For a form with `serviceIds` and `price`, perhaps about a saved `visit`. The price follows the services that she
 * ticks with `chooseServices`, until she types one.
 */
export function useServiceChoice(form, visit) {
    const { services } = useSetup();
    const [isPriceTyped, setPriceTyped] = useState(false);

    function chooseServices(ids) {
        form.setValue("serviceIds", ids, { shouldDirty: true });
        const cents = visitTotals(ids, services, visit).priceCents;
        if (!isPriceTyped) form.setValue("price", cents === null ? "" : formatAmount(cents));
    }

    return { chooseServices, isPriceTyped, onPriceTyped: (text) => setPriceTyped(text !== "") };
}
