// Who is signed in, and the life of her book on this phone.
import { create } from "zustand";
import { countOf } from "../core/text";
import { createApi } from "../data/api";
import { markPulled, queueStatus, startOver } from "../data/queue";
import { deleteBookFile } from "../device/bookFile";
import { dismissShownAlerts } from "../device/notifications";
import { serverUrl } from "../device/serverAddress";
import { emptyVault, readVault, writeVault } from "../device/sessionVault";
import { claimStorage } from "../device/storageClaim";
import { refillAlerts, startAlerts } from "./alerts";
import { loadBook, readBook, unloadBook, writeBook } from "./book";
import { startClock } from "./clock";
import { attempt, explain } from "./errors";
import { writeWaitingRow } from "./messageLog";
import { forgetPreferencesOf, loadPreferences, preferences, setPreferences } from "./preferences";
import { confirm, dismissSheets } from "./sheets";
import { startSync, syncNow } from "./sync";

export { reportFailure, startCrashReports } from "../device/crashReports";

/** `phase` is "loading", "blocked", "signedOut" or "open". `notice` says why she is blocked or signed out. */
export const useSession = create(() => ({ phase: "loading", email: "", notice: null }));

const visitorApi = createApi(serverUrl);
let api = null;
let stops = [];

const fileOf = ({ email, ownerId }) => preferences().bookFiles[email] ?? `book-${ownerId}.db`;

async function close() {
    useSession.setState({ phase: "loading" });
    stops.splice(0).forEach((stop) => stop());
    dismissSheets();
    await unloadBook();
    await refillAlerts();
}

/** The file goes before the session, so that an interrupted wipe is finished at the next launch. */
async function wipe(notice = null) {
    const { email } = useSession.getState();
    try {
        await close();
        await deleteBookFile(fileOf({ email }));
        await emptyVault();
        await forgetPreferencesOf(email);
        await dismissShownAlerts();
    } finally {
        useSession.setState({ phase: "signedOut", email: "", notice });
    }
}

/** The server doesn't know the token. The book stays on the phone, and is uploaded after the next sign-in. */
async function expire() {
    await close();
    await emptyVault();
    useSession.setState({
        phase: "signedOut",
        notice: "Entre de novo para continuar. Sua agenda segue guardada neste aparelho.",
    });
}

const onRejected = (error) =>
    attempt(() => (error.isAccountGone ? wipe("Esta conta foi excluída.") : expire()));

async function open(session, prepare) {
    const fileName = fileOf(session);
    await setPreferences({ bookFiles: { ...preferences().bookFiles, [session.email]: fileName } });
    await loadBook(fileName, session.ownerId);
    await prepare();
    api = createApi(serverUrl, session.token);
    stops = [startClock(), startAlerts(), await startSync(api, onRejected)];
    useSession.setState({ phase: "open", email: session.email, notice: null });
}

export async function launch() {
    try {
        await Promise.all([claimStorage(), loadPreferences()]);
        const session = JSON.parse(await readVault());
        if (session) await open(session, writeWaitingRow);
        else useSession.setState({ phase: "signedOut" });
    } catch (error) {
        useSession.setState({ phase: "blocked", notice: explain(error).message });
    }
}

async function enter(call, form, { isNewAccount } = {}) {
    const { token, ownerId } = await call(form);
    const session = { token, ownerId, email: form.email };
    await open(session, async () => {
        await writeBook(startOver);
        if (isNewAccount) await writeBook(markPulled);
        await writeVault(JSON.stringify(session));
    });
}

export const signUp = (form) => enter(visitorApi.signUp, form, { isNewAccount: true });

export const signIn = (form) => enter(visitorApi.signIn, form);

export const resetPassword = (form) => enter(visitorApi.reset, form);

/** Resolves to whether the server can send mail. */
export const requestResetCode = async (email) => (await visitorApi.requestCode({ email })).mail;

export async function signOut() {
    await syncNow();
    if (useSession.getState().phase !== "open") return;
    const { unsent } = await readBook(queueStatus);
    const warning = `Há ${countOf(unsent, "alteração", "alterações")} só neste aparelho. Se sair agora, você perde o que não foi enviado.`;
    if (unsent > 0 && !(await confirm("Sair mesmo assim?", warning, "Sair e perder"))) return;
    await wipe();
    // Offline this fails, and leaves on the server a token that nobody holds any more.
    api.signOut().catch(() => {});
}

export async function deleteAccount() {
    const warning =
        "Agenda, clientes, mensagens e finanças serão apagados deste aparelho e do servidor. Não dá para desfazer.";
    if (!(await confirm("Excluir conta e dados?", warning, "Excluir tudo"))) return;
    await api.deleteAccount();
    if (useSession.getState().phase === "open") await wipe("Sua conta e seus dados foram excluídos.");
}
