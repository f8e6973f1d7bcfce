import { Refusal } from "../core/refusal";
import { reportFailure } from "../device/crashReports";
import { showToast } from "./toast";

/** Words any error for her: `{ message, field }`. One that no rule explains is also reported. */
export function explain(error) {
    if (error instanceof Refusal) return { message: error.message, field: error.field };
    const answer = error.response?.data;
    if (answer?.error) return { message: answer.error, field: answer.field };
    if (error.isAxiosError)
        return { message: "Sem conexão com o servidor. Confira a internet e tente de novo." };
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
