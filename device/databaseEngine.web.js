import { Refusal } from "../core/refusal";

const BrowserWorker = window.Worker;
const WORDS =
    "O navegador não carregou o banco de dados da agenda. Nada foi apagado. Confira a internet, saia da janela anônima se estiver em uma, e tente de novo.";

let hasFailed = false;

/**
 * Calls `onFailure` if SQLite's worker or its WebAssembly doesn't load. expo-sqlite would wait for ever, and it
 * hides its worker, the app's only one, so the constructor is the one place to listen from.
 */
export async function watchDatabaseEngine(onFailure) {
    // expo-sqlite never replaces a failed worker, so trying again takes a new page.
    if (hasFailed) await new Promise(() => window.location.reload());

    function fail(event) {
        hasFailed = true;
        // The call that waits would only word the same failure worse.
        event.stopImmediatePropagation();
        onFailure(new Refusal(WORDS));
    }
    window.Worker = function WatchedWorker(...args) {
        const worker = new BrowserWorker(...args);
        worker.addEventListener("error", fail);
        worker.addEventListener("message", (event) => event.data.error && fail(event), { once: true });
        return worker;
    };
}
