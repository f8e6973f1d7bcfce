import assert from "node:assert/strict";
import { after, test } from "node:test";
import excel from "exceljs";
import { totalCents } from "../../core/holdings.js";
import { range } from "../../core/lists.js";
import { MINUTE, toIso } from "../../core/time.js";
import { createApi } from "../../data/api.js";
import { readReport, readTakings } from "../../data/queries/finance.js";
import { allProducts } from "../../data/queries/stock.js";
import { syncBook } from "../../data/syncClient.js";
import { sampleBook, uploadRecords } from "../../scripts/sampleBook.js";
import { openPhone } from "../support/phone.js";
import { appointment, client, openSalon } from "../support/salon.js";
import { at, ZONE } from "../support/samples.js";
import { startTestServer, withDatabase } from "../support/server.js";
import { postTo } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

const linkFor = ({ token }) => server.call("POST /export", {}, { token });

/** Each sheet's rows under its heading, by title. */
async function sheetsOf(owner) {
    const response = await fetch(server.url + (await linkFor(owner)).body.path);
    const workbook = await new excel.Workbook().xlsx.load(await response.arrayBuffer());
    return Object.fromEntries(
        workbook.worksheets.map((sheet) => [
            sheet.name,
            sheet
                .getSheetValues()
                .slice(2)
                .map((row) => row.slice(1)),
        ]),
    );
}

test("the workbook has her text as text, amounts as numbers and dates in her zone", async () => {
    const salon = await openSalon(server, {
        records: [
            client("ana", "=1+1", null, { notes: "<b>\u0007&" }),
            appointment("visit", "ana", at("2027-01-31 23:30"), { status: "completed", receivedCents: 3050 }),
        ],
    });
    const sheets = await sheetsOf(salon);
    assert.deepEqual([sheets.Clientes[0][0], sheets.Clientes[0][4]], ["=1+1", "<b>&"]);
    assert.deepEqual(sheets.Atendimentos, [
        [
            new Date("2027-01-31T23:30Z"),
            new Date("2027-02-01T00:30Z"),
            "=1+1",
            "Manicure",
            "Concluído",
            80,
            30.5,
        ],
    ]);
    assert.deepEqual(sheets["Totais por mês"], [[new Date("2027-01-01"), 30.5, 0, 30.5, 0, 30.5, 30.5]]);
});

test("each month's totals equal the app's", async () => {
    const owner = await server.signUp();
    await uploadRecords(
        createApi(server.url, owner.token),
        sampleBook({ ownerId: owner.ownerId, seed: 3, clients: 40, appointments: 500 }),
    );
    const phone = await openPhone(owner);
    await syncBook(phone, postTo(server, owner));
    const sheets = await sheetsOf(owner);
    assert.ok(sheets["Totais por mês"].length > 2);
    for (const [month, , ...figures] of sheets["Totais por mês"]) {
        const date = toIso(month).slice(0, 10);
        const { kept, revenue, expenses, profit } = (await phone.read(readReport, ZONE, date, "month")).total;
        const takings = totalCents((await phone.read(readTakings, ZONE, date, "month", 1)).byMethod);
        assert.deepEqual(
            figures,
            [kept, revenue, expenses, profit, takings].map((cents) => cents / 100),
        );
    }
    assert.deepEqual(
        sheets.Estoque.map(([name, quantity]) => [name, quantity]),
        (await phone.read(allProducts)).map(({ name, quantity }) => [name, quantity]),
    );
});

test("a link needs a session to make, lasts ten minutes, and ten can be made in an hour", async () => {
    const owner = await server.signUp();
    assert.equal((await linkFor({})).status, 401);
    const { path } = (await linkFor(owner)).body;
    assert.equal((await server.call(`GET ${path}`)).status, 200);
    await withDatabase(server.env, (db) =>
        db
            .updateTable("export_links")
            .set((row) => ({ expires_at: row("expires_at", "-", 10 * MINUTE) }))
            .execute(),
    );
    assert.match((await server.call(`GET ${path}`)).body, /Este link venceu/);
    const statuses = [];
    for (const _ of range(10)) statuses.push((await linkFor(owner)).status);
    assert.deepEqual(statuses.slice(-2), [200, 429]);
});
