import { shareText } from "../../device/share";
import { copyText } from "../../device/system";
import { showToast } from "./toast";

export async function copy(text, done) {
    showToast((await copyText(text)) ? done : "Não deu para copiar. Segure o texto e escolha Copiar.");
}

/** Where there is no share sheet, it copies. */
export async function share(text, copied) {
    if (!(await shareText(text))) await copy(text, copied);
}
