import { Refusal } from "../core/refusal";

/** Long enough for the page that this one reloads to let go. */
const PATIENCE_MS = 2000;

let isHeld = false;

/** The browser's database breaks when two tabs open it, so this tab takes a lock and keeps it. */
export async function claimStorage() {
    if (isHeld) return;
    if (!navigator.locks) {
        throw new Refusal(
            "O navegador só guarda a sua agenda em um endereço seguro. Abra por https:// ou por localhost.",
        );
    }
    await new Promise((resolve, reject) => {
        const holdForever = () => new Promise(() => resolve());
        navigator.locks
            .request("book", { signal: AbortSignal.timeout(PATIENCE_MS) }, holdForever)
            .catch(() =>
                reject(new Refusal("A agenda já está aberta em outra aba. Feche-a para usar aqui.")),
            );
    });
    isHeld = true;
}

/** Whether the browser promises to keep the book. It keeps an installed app's, whatever it answers. */
export const isStorageSafe = async () =>
    (await navigator.storage.persist()) ||
    Boolean(navigator.standalone) ||
    window.matchMedia("(display-mode: standalone)").matches;
