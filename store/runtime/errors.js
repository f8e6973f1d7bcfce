import { Refusal } from "../../core/refusal";
import { ApiError } from "../../data/api";
import { reportFailure } from "../../device/crashReports";
import { showToast } from "./toast";

const TROUBLES = {
    offline: "Sem conexão com o servidor. Confira a internet e tente de novo.",
    server: "O servidor falhou. Tente de novo em instantes.",
    phone: "A sincronização falhou neste aparelho. Veja se há espaço livre e tente de novo.",
};

/** Whose failure it is: "offline" (the network's), "server" or "phone". */
export function troubleOf(error) {
    if (!(error instanceof ApiError)) return "phone";
    return error.isOffline ? "offline" : "server";
}

export const troubleWords = (trouble) => TROUBLES[trouble];

/** Words any error for her: `{ message, field }`. One that no rule explains is also reported. */
export function explain(error) {
    if (error instanceof Refusal) return { message: error.message, field: error.field };
    if (error instanceof ApiError)
        return { message: error.answer?.error ?? troubleWords(troubleOf(error)), field: error.answer?.field };
    reportFailure(error);
    return { message: "Não deu certo, e nada foi alterado. Veja se há espaço no aparelho e tente de novo." };
}

/** Runs what a tap asked for, at once, and shows a toast if it fails. */
export async function attempt(action) {
    try {
        await action();
    } catch (error) {
        showToast(explain(error).message);
    }
}
