import assert from "node:assert/strict";
import { after, test } from "node:test";
import { range } from "../core/lists.js";
import { eventually } from "../tests/support/eventually.js";
import { startMailbox } from "../tests/support/mailbox.js";
import { booked, client, openSalon, tomorrowAt } from "../tests/support/salon.js";
import { dumpDatabase, PASSWORD, withDatabase } from "../tests/support/server.js";
import { audit } from "./support/audit.js";
import { addAndBookConceicao, showTomorrow, signUpAndOnboard } from "./support/journeys.js";
import { startWorld } from "./support/world.js";

const mailbox = await startMailbox();
after(() => mailbox.stop());
const { server, owner, visitor } = await startWorld({ SMTP_URL: mailbox.url });

async function bookOffline(her) {
    await her.context.setOffline(true);
    await her.sees(/^Sem conexão/);
    await showTomorrow(her);
    await her.tap("Agendar às 9h");
    await her.tap("Conceição D'Ávila");
    await her.tap("Manicure", "checkbox");
    await her.tap("Salvar");
    await her.sees("9h · Conceição D'Ávila");
}

const reachesServer = (salon) =>
    eventually(async () =>
        assert.ok((await salon.stored("appointment")).some(({ data }) => data.start === tomorrowAt("09:00"))),
    );

const portal = (status) => (route) =>
    route.fulfill({ status, contentType: "text/html", body: "<h1>Wi-Fi</h1>" });
const gateway = (status) => (route) => route.fulfill({ status, json: { error: "Blocked by policy" } });

/** Everything that the site keeps in this browser, as text. */
const deviceContents = ({ page }) =>
    page.evaluate(async () => {
        async function read(handle) {
            if (handle.kind === "file") return (await handle.getFile()).text();
            return (await Promise.all((await Array.fromAsync(handle.values())).map(read))).join();
        }
        return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
    });

test("acceptance check 12: an appointment made offline reaches the server on reconnecting", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await bookOffline(her);
    await her.menu("Ajustes");
    await her.sees("1 alteração por enviar");
    assert.equal((await salon.stored("appointment")).length, 1);
    await her.context.setOffline(false);
    await reachesServer(salon);
    await her.sees("Tudo enviado");
});

test("a second browser skips onboarding and shows the same book, edited templates and sent marks", async (t) => {
    const first = await visitor(t);
    const account = await signUpAndOnboard(first);
    await addAndBookConceicao(first);
    await first.send(/^Lembrar: /);
    await first.menu("Modelos de mensagem");
    await first.tap(/^Lembrete/);
    await first.fill({ Mensagem: "Até amanhã, {cliente}!" });
    await first.tap("Salvar");
    await eventually(async () => assert.match(JSON.stringify(await dumpDatabase(server.env)), /Até amanhã/));

    const second = await visitor(t);
    await second.signIn({ email: ` ${account.email.toUpperCase()} ` });
    await showTomorrow(second);
    await second.tap(/^14h · .*Sem resposta/);
    await second.sees(/^Você abriu o WhatsApp/);
    assert.deepEqual(await second.send("Reenviar"), {
        phone: "5521987654321",
        text: "Até amanhã, Conceição!",
    });
});

test("a token that the server doesn't know asks for sign-in and wipes nothing", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await bookOffline(her);
    const { token } = await her.page.evaluate(() => JSON.parse(localStorage.session));
    await server.call("POST /auth/signout", {}, { token });
    await her.context.setOffline(false);
    await her.sees(/^Entre de novo/);
    await her.page.reload();
    await her.sees(/^Entre de novo.*com 1 alteração por enviar/);
    assert.equal(await her.field("E-mail").inputValue(), salon.email);
    await her.signIn(salon);
    await reachesServer(salon);
});

test("a server that lost the account gets the whole book back when she signs up again", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await withDatabase(server.env, (db) =>
        db.deleteFrom("accounts").where("id", "=", salon.ownerId).execute(),
    );
    await her.page.reload();
    await her.sees(/^Entre de novo/);
    await her.tap("Criar uma conta");
    await her.fill({ Senha: PASSWORD });
    await her.tap("Criar conta");
    await her.find("button", "Menu").waitFor();
    const { token } = (await server.call("POST /auth/signin", { email: salon.email, password: PASSWORD }))
        .body;
    await eventually(async () =>
        assert.match(JSON.stringify(await server.call("POST /sync", {}, { token })), /Conceição/),
    );
});

test("signing out with unsent changes says how many and asks; once they are sent it wipes", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await bookOffline(her);
    await her.menu("Ajustes");
    await her.tap("Sair");
    await her.sees(/^Há 1 alteração só neste aparelho/);
    await her.tap("Voltar");
    await her.context.setOffline(false);
    await her.tap("Sair");
    await her.sees("Que bom te ver!");
    await reachesServer(salon);
    assert.doesNotMatch(await deviceContents(her), /Conceição/);
});

test("deleting the account empties this device, and her other one at its next sync", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    const other = await visitor(t);
    await other.signIn(salon);
    assert.match(await deviceContents(other), /Conceição/);

    await her.menu("Ajustes");
    await her.tap("Excluir conta e dados");
    await her.tap("Excluir tudo");
    await her.sees("Sua conta e seus dados foram excluídos.");
    await other.page.reload();
    await other.sees("Esta conta foi excluída.");
    const traces = new RegExp(`${salon.ownerId}|${salon.email}`);
    for (const device of [her, other])
        assert.doesNotMatch(await deviceContents(device), new RegExp(`Conceição|${traces.source}`));
    assert.doesNotMatch(JSON.stringify(await dumpDatabase(server.env)), traces);
});

test("a wrong password is named, and a mailed code sets a new one", async (t) => {
    const { email } = await server.signUp();
    const her = await visitor(t);
    await her.goToSignIn();
    await her.fill({ "E-mail": email, Senha: "esquecida" });
    await her.tap("Entrar");
    await her.sees("E-mail ou senha incorretos.");
    await her.tap("Esqueci a senha");
    const [{ code }] = await Promise.all([mailbox.next(), her.tap("Pedir código")]);
    await her.fill({ Código: code, "Nova senha": "outra senha boa" });
    await her.tap("Salvar senha e entrar");
    await her.sees("Seu negócio");
});

test("a proxy's 410 or 401 is no connection, its 502 is the server's failure, and her edit outlives them", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await bookOffline(her);
    let answer = portal(502);
    await her.context.route("**/sync", (route) => answer(route));
    await her.context.setOffline(false);
    await her.sees("O servidor falhou. Tudo fica salvo neste aparelho.");
    await her.menu("Ajustes");
    for (const [reply, words] of [
        [portal(410), /^Sem conexão com o servidor/],
        [gateway(503), "O servidor falhou. Tente de novo em instantes."],
        [gateway(401), /^Sem conexão com o servidor/],
    ]) {
        answer = reply;
        await her.tap("Sincronizar agora");
        await her.sees(words);
    }
    answer = (route) => route.continue();
    await her.tap("Sincronizar agora");
    await reachesServer(salon);
});

test("a Wi-Fi login page neither signs her in nor deletes her account", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await her.context.route("**/account", portal(200));
    await her.menu("Ajustes");
    await her.tap("Excluir conta e dados");
    await her.tap("Excluir tudo");
    await her.sees(/^Sem conexão com o servidor/);
    assert.match(await deviceContents(her), /Conceição/);

    const other = await visitor(t);
    await other.goToSignIn();
    await other.fill({ "E-mail": salon.email, Senha: PASSWORD });
    for (const [reply, words] of [
        [portal(200), /^Sem conexão com o servidor/],
        [gateway(502), /^O servidor falhou/],
    ]) {
        await other.context.route("**/auth/signin", reply);
        await other.tap("Entrar");
        await other.sees(words);
    }
    assert.doesNotMatch(await deviceContents(other), /session/);

    await other.context.unroute("**/auth/signin");
    await other.context.route("**/sync", portal(502));
    await other.tap("Entrar");
    await other.sees(/^O servidor falhou.*Continuamos de onde parou/);
});

/** Resets the password from another phone, and returns a function that deletes the account from there. */
async function resetElsewhere({ email }) {
    const [{ code }] = await Promise.all([mailbox.next(), server.call("POST /auth/reset", { email })]);
    const { body } = await server.call("POST /auth/reset", { email, code, password: "outra senha boa" });
    return () => server.call("DELETE /account", undefined, body);
}

async function isWiped(her, { ownerId, email }) {
    await her.sees("Esta conta foi excluída.");
    assert.doesNotMatch(await deviceContents(her), new RegExp(`Conceição|${ownerId}|${email}`));
}

async function deletedWhileSignedOut(t) {
    const { her, salon } = await owner(t, { records: booked() });
    const deleteAccount = await resetElsewhere(salon);
    await her.page.reload();
    await her.sees(/^Entre de novo/);
    await her.page.waitForLoadState("networkidle");
    await deleteAccount();
    return { her, salon };
}

test("a phone that slept through a reset and a deletion is wiped when it opens", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await her.page.goto("about:blank");
    await (
        await resetElsewhere(salon)
    )();
    await her.page.goto(server.url);
    await isWiped(her, salon);
});

for (const [when, signal] of Object.entries({
    "at launch": ({ page }) => page.reload(),
    "in the foreground": ({ page }) =>
        page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),
    async "on reconnecting"({ context }) {
        await context.setOffline(true);
        await context.setOffline(false);
    },
})) {
    test(`a phone that a reset signed out learns of the deletion ${when}`, async (t) => {
        const { her, salon } = await deletedWhileSignedOut(t);
        await signal(her);
        await isWiped(her, salon);
    });
}

test("signing up on a phone that a reset signed out doesn't bring a deleted book back", async (t) => {
    const { her } = await deletedWhileSignedOut(t);
    await her.tap("Criar uma conta");
    await her.fill({ Senha: PASSWORD });
    await her.tap("Criar conta");
    await her.sees("Seu negócio");
    assert.doesNotMatch(await deviceContents(her), /Conceição/);
});

test("signing out offline asks first, even with nothing unsent", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await her.menu("Ajustes");
    await her.sees("Tudo enviado");
    await her.context.setOffline(true);
    await her.tap("Sair");
    await her.sees(/só entra de novo quando a conexão/);
    await her.tap("Voltar");
    assert.match(await deviceContents(her), /Conceição/);
    await her.tap("Sair");
    await her.tap("Sair agora");
    await her.sees("Que bom te ver!");
});

test("a record that an older server refused goes up at the launch after its upgrade", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await bookOffline(her);
    await her.context.route("**/sync", (route) => {
        const upload = route.request().postDataJSON();
        const records = upload.records.map((record) => ({
            ...record,
            data: { ...record.data, status: "?" },
        }));
        return route.continue({ postData: { ...upload, records } });
    });
    await her.context.setOffline(false);
    await her.menu("Ajustes");
    await her.sees(/^O servidor recusou/);
    await her.context.unroute("**/sync");
    await her.page.reload();
    await reachesServer(salon);
});

test("a new phone opens on creating an account, and on signing in once it has had one", async (t) => {
    const her = await visitor(t);
    await her.sees("Vamos começar?");
    await her.signIn(await openSalon(server));
    await her.menu("Ajustes");
    await her.tap("Sair");
    await her.sees("Que bom te ver!");
    await her.page.reload();
    await her.sees("Que bom te ver!");
});

test("a code that she holds can be typed after a restart, and when no more are given", async (t) => {
    const { email } = await server.signUp();
    let code;
    for (const _ of range(5))
        [{ code }] = await Promise.all([mailbox.next(), server.call("POST /auth/reset", { email })]);
    const her = await visitor(t);
    await her.goToSignIn();
    await her.tap("Esqueci a senha");
    await her.fill({ "E-mail": email });
    await her.tap("Pedir código");
    await her.sees(/^Muitos códigos pedidos/);
    await her.tap("Já tenho um código");
    await her.seesNo(/^Muitos códigos pedidos/);
    await her.fill({ Código: code, "Nova senha": "outra senha boa" });
    await her.tap("Salvar senha e entrar");
    await her.sees("Seu negócio");
});

test("Ajustes changes the password, and her unsent work still goes up", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await bookOffline(her);
    await her.context.route("**/sync", portal(502));
    await her.context.setOffline(false);
    await her.menu("Ajustes");
    await her.tap("Trocar senha");
    await her.fill({ "Senha atual": "esquecida", "Nova senha": "outra senha boa" });
    await her.tap("Salvar");
    await her.sees("Esta não é a sua senha atual.");
    assert.deepEqual(await audit(her.page, "password"), []);
    await her.fill({ "Senha atual": PASSWORD });
    await her.tap("Salvar");
    await her.sees("Senha alterada.");
    await her.sees("1 alteração por enviar");
    await her.context.unroute("**/sync");
    await her.tap("Sincronizar agora");
    await her.sees("Tudo enviado");

    const other = await visitor(t);
    await other.signIn({ email: salon.email, password: "outra senha boa" });
    await showTomorrow(other);
    await other.find("button", /^9h · Conceição/).waitFor();
});

test("a deleted account's book leaves a phone on which someone else has since signed in", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await server.call(
        "POST /account/password",
        { currentPassword: PASSWORD, password: "outra senha longa" },
        salon,
    );
    await her.page.reload();
    await her.sees(/^Entre de novo/);
    await her.signIn(await openSalon(server, { records: [client("bia", "Beatriz")] }));
    assert.match(await deviceContents(her), /Conceição/);
    await server.call("DELETE /account", undefined, salon);
    await her.page.reload();
    await eventually(async () => assert.doesNotMatch(await deviceContents(her), /Conceição/));
    await her.page.reload();
    await her.tab("Clientes");
    await her.sees("Beatriz");
});

test("when the reply to a change of password is lost, she learns that it may have changed", async (t) => {
    const { her } = await owner(t);
    await her.context.route("**/account/password", (route) => route.fetch().then(() => route.abort()), {
        times: 1,
    });
    await her.menu("Ajustes");
    await her.tap("Trocar senha");
    await her.fill({ "Senha atual": PASSWORD, "Nova senha": "outra senha longa" });
    await her.tap("Salvar");
    await her.sees(/não respondeu, e a senha pode ter sido alterada/);
    await her.tap("Salvar");
    await her.sees(/alterada na tentativa anterior/);
});
