import { updateBusiness } from "../../data/edits/setup";
import { recordMessage } from "../messages/messageLog";
import { actionOf, currentSetup } from "../runtime/book";
import { copy } from "../runtime/clipboard";
import { ask } from "../runtime/sheets";

export const askForPixKey = () => ask("pixKey", { onSave: actionOf(updateBusiness) });

/** The PIX sheet, after asking for a key if there is none. */
export async function chargeWithPix(visit) {
    if (currentSetup().business.pixKey || (await askForPixKey())) await ask("charge", { visitId: visit.id });
}

/** A deposit, a part or a fee that she copies waits to be paid like one that she sends: only the log knows its amount. */
export const copyCharge = (charge, code) =>
    Promise.all([
        copy(code, "Código Pix copiado."),
        charge.kind !== "pix" &&
            recordMessage(
                `Você copiou o código de ${charge.client.name}`,
                { ...charge, isCopied: true },
                code,
            ),
    ]);
