// Who is signed in, and the life of her book on this phone.
import { create } from "zustand";
import { Refusal } from "../../core/refusal";
import { countOf } from "../../core/text";
import { MINUTE } from "../../core/time";
import { createApi } from "../../data/api";
import { markPulled, queueStatus, startOver } from "../../data/queue";
import { deleteBookFile, openBookFile } from "../../device/bookFile";
import { watchDatabaseEngine } from "../../device/databaseEngine";
import { dismissShownAlerts } from "../../device/notifications";
import { keepForOffline } from "../../device/offlineCopy";
import { serverUrl } from "../../device/serverAddress";
import { emptyVault, readVault, writeVault } from "../../device/sessionVault";
import { onConnection, onForeground } from "../../device/signals";
import { hideSplash } from "../../device/splash";
import { claimStorage, isStorageSafe } from "../../device/storageClaim";
import { download } from "../../device/system";
import { refillAlerts, startAlerts } from "../messages/alerts";
import { writeWaitingRow } from "../messages/messageLog";
import { loadBook, readBook, unloadBook, writeBook } from "../runtime/book";
import { startClock } from "../runtime/clock";
import { coalesce } from "../runtime/coalesce";
import { attempt, explain, troubleWords } from "../runtime/errors";
import { forgetPreferencesOf, loadPreferences, preferences, setPreferences } from "../runtime/preferences";
import { confirm, dismissSheets } from "../runtime/sheets";
import { showToast } from "../runtime/toast";
import { endedSessions, forgetEnded, rememberEnded, wasDeleted } from "./endedSessions";
import { startSync, syncNow } from "./sync";

export { reportFailure, startCrashReports } from "../../device/crashReports";

/** `phase` is "loading", "blocked", "signedOut" or "open". `notice` says why she is blocked or signed out. */
export const useSession = create(() => ({ phase: "loading", email: "", notice: null }));

/** False when the browser may drop the book, unsent changes included. */
export const useIsStorageSafe = create(() => true);

const VAULT_KEY = "session";
const ACCOUNT_GONE = "Esta conta foi excluída.";

const visitorApi = createApi(serverUrl);
let api = null;
let stops = [];

const fileOf = ({ email, ownerId }) => preferences().bookFiles[email] ?? `book-${ownerId}.db`;

const changesWords = (count) => countOf(count, "alteração", "alterações");

const stopListening = () => stops.splice(0).forEach((stop) => stop());

async function close() {
    useSession.setState({ phase: "loading" });
    stopListening();
    dismissSheets();
    await unloadBook();
    await refillAlerts();
}

/** The file goes before the tokens, so that an interrupted wipe is finished at the next launch. */
async function erase(session) {
    // Deleting a missing file fails, and an interrupted wipe may have taken this one already.
    await (await openBookFile(fileOf(session))).closeAsync();
    await deleteBookFile(fileOf(session));
    // Someone else may be signed in by now, and the phone's settings and alerts are then hers.
    const isLast = useSession.getState().phase !== "open";
    if (isLast) await emptyVault(VAULT_KEY);
    await forgetEnded(session.email);
    await forgetPreferencesOf(session, isLast);
    if (isLast) await dismissShownAlerts();
}

/** Erases the books that wait for a sign-in to an account which no longer exists. */
const eraseDeleted = coalesce(async () => {
    for (const ended of await endedSessions()) {
        if (!(await wasDeleted(ended)) || useSession.getState().phase === "loading") continue;
        await erase(ended);
        if (useSession.getState().phase === "signedOut")
            useSession.setState({ email: "", notice: ACCOUNT_GONE });
    }
});

/** A failure can wait for the next signal: `enter` asks again before any book goes up. */
function watchForDeleted() {
    const check = () => eraseDeleted().catch(() => {});
    stops.push(
        onForeground(check),
        onConnection((isConnected) => isConnected && check()),
    );
    check();
}

function showSignedOut({ email = "", notice = null } = {}) {
    useSession.setState({ phase: "signedOut", email, notice });
    watchForDeleted();
}

function askToSignInAgain({ email, unsent }) {
    const waiting = unsent > 0 ? `, com ${changesWords(unsent)} por enviar` : "";
    showSignedOut({
        email,
        notice: `Entre de novo para continuar. Sua agenda segue guardada neste aparelho${waiting}.`,
    });
}

async function wipe(notice) {
    const { email } = useSession.getState();
    try {
        await close();
        await erase({ email });
    } finally {
        showSignedOut({ notice });
    }
}

/** The server doesn't know the token. The book stays on the phone, and is uploaded after the next sign-in. */
async function expire(session) {
    const ended = { ...session, unsent: (await readBook(queueStatus)).unsent };
    await rememberEnded(ended);
    await close();
    await emptyVault(VAULT_KEY);
    askToSignInAgain(ended);
}

async function open(session, prepare) {
    const fileName = fileOf(session);
    await setPreferences({
        bookFiles: { ...preferences().bookFiles, [session.email]: fileName },
        hasHadAccount: true,
    });
    await loadBook(fileName, session.ownerId);
    await prepare();
    api = createApi(serverUrl, session.token);
    const onRejected = (error) => attempt(() => (error.isAccountGone ? wipe(ACCOUNT_GONE) : expire(session)));
    stopListening();
    stops = [startClock(), startAlerts(), await startSync(api, onRejected)];
    useSession.setState({ phase: "open", email: session.email, notice: null });
    watchForDeleted();
}

export async function launch() {
    function block(error) {
        useSession.setState({ phase: "blocked", notice: explain(error).message });
        hideSplash();
    }
    try {
        await Promise.all([watchDatabaseEngine(block), claimStorage(), loadPreferences()]);
        isStorageSafe().then((isSafe) => useIsStorageSafe.setState(isSafe, true));
        const session = JSON.parse(await readVault(VAULT_KEY));
        const ended = (await endedSessions()).at(-1);
        if (session) await open(session, writeWaitingRow);
        else if (ended) askToSignInAgain(ended);
        else showSignedOut();
        hideSplash();
        keepForOffline(() =>
            showToast("Há uma versão nova. Ela entra quando você abrir o aplicativo de novo."),
        );
    } catch (error) {
        block(error);
    }
}

async function enter(call, form, { isNewAccount } = {}) {
    // A new account under the same e-mail must not receive the book of a deleted one.
    await eraseDeleted();
    const { token, ownerId } = await call(form);
    const session = { token, ownerId, email: form.email };
    await open(session, async () => {
        await writeBook(startOver);
        if (isNewAccount) await writeBook(markPulled);
        await writeVault(VAULT_KEY, JSON.stringify(session));
        await forgetEnded(session.email);
    });
}

export const signUp = (form) => enter(visitorApi.signUp, form, { isNewAccount: true });

export const signIn = (form) => enter(visitorApi.signIn, form);

export const resetPassword = (form) => enter(visitorApi.reset, form);

/** Resolves to whether the server can send mail. */
export const requestResetCode = async (email) => (await visitorApi.requestCode({ email })).mail;

/** Whether the last change of password got no reply. */
let isPasswordInDoubt = false;

export async function changePassword(form) {
    await api.changePassword(form).catch((error) => {
        isPasswordInDoubt ||= !error.answer;
        if (!error.answer)
            throw new Refusal(
                "O servidor não respondeu, e a senha pode ter sido alterada. Confira a internet e tente de novo.",
            );
        if (!isPasswordInDoubt || error.answer.field !== "currentPassword") throw error;
        throw new Refusal(
            "A senha pode ter sido alterada na tentativa anterior. Nesse caso, a nova já está valendo.",
            { field: "currentPassword" },
        );
    });
    isPasswordInDoubt = false;
    showToast("Senha alterada.");
}

/** The server writes the workbook, so it must first have all that this phone has. */
export async function downloadBook() {
    const trouble = await syncNow(MINUTE);
    if (trouble) throw new Refusal(troubleWords(trouble));
    await download(serverUrl + (await api.exportLink()).path);
    showToast("Preparando a planilha. O download começa em instantes.");
}

/** What to ask before signing out, or null when she loses nothing and can come straight back. */
function signOutWarning(unsent, trouble) {
    if (unsent > 0)
        return [
            `Há ${changesWords(unsent)} só neste aparelho. Se sair agora, você perde o que não foi enviado.`,
            "Sair e perder",
        ];
    if (trouble === "offline" || trouble === "server")
        return [
            "Tudo já foi enviado, mas o servidor não responde agora. Se sair, sua agenda some deste aparelho e você só entra de novo quando a conexão com ele voltar.",
            "Sair agora",
        ];
    return null;
}

export async function signOut() {
    const trouble = await syncNow();
    if (useSession.getState().phase !== "open") return;
    const warning = signOutWarning((await readBook(queueStatus)).unsent, trouble);
    if (warning && !(await confirm("Sair mesmo assim?", ...warning))) return;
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
