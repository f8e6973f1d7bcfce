// Answers that reach one visit from the link, two phones and a program.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { answerOf } from "../../core/answers.js";
import { answerToken } from "../../core/linkTokens.js";
import { toIso } from "../../core/time.js";
import { setAnswer } from "../../data/edits/answers.js";
import { saveAppointment } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { visitById } from "../../data/queries/visits.js";
import { syncBook } from "../../data/syncClient.js";
import { byServerClock } from "../../data/writes.js";
import { eventually } from "../support/eventually.js";
import { booked, dayFromNow, openSalon, tomorrowAt } from "../support/salon.js";
import { wire } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { postTo, twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

/** A phone's idea of the server's clock is a little off. This waits until all of them agree that now is past. */
async function aMomentPasses(phones) {
    const clocks = () =>
        Promise.all([Date.now(), ...phones.map((phone) => phone.read(byServerClock, Date.now()))]);
    const latest = Math.max(...(await clocks()));
    await eventually(async () => assert.ok(Math.min(...(await clocks())) > latest));
}

async function rivals(records = []) {
    const salon = await openSalon(server, { records: [...booked(), ...records] });
    const [a, b, sync] = await twoPhones(server, salon);
    const { linkSecret } = await salon.sync();
    async function link() {
        const [{ id, data }] = await salon.stored("client");
        return `/c/${salon.slug}/${answerToken(linkSecret, { ...data, id }, dayFromNow(1))}`;
    }
    return {
        salon,
        a,
        b,
        move: (time) => a.write(saveAppointment, { id: "visit", start: tomorrowAt(time) }),
        upload: () => syncBook(a, postTo(server, salon)),
        async declines() {
            await aMomentPasses([a, b]);
            assert.equal((await server.call(`POST ${await link()}`, { answer: "no" })).status, 200);
            await aMomentPasses([a, b]);
        },
        /** Both phones and the page come to show this answer. */
        async agreeOn(expected) {
            await sync();
            const { body } = await server.call(`GET ${await link()}`);
            const shown = body.includes("Posso confirmar") ? null : body.includes("Horário confirmado");
            const visits = await Promise.all([a, b].map((phone) => phone.read(visitById, "visit")));
            assert.deepEqual([...visits.map(answerOf), shown], [expected, expected, expected]);
        },
    };
}

test("a move and a move back clear an answer that the phone hadn't pulled", async () => {
    const { move, declines, agreeOn } = await rivals();
    await declines();
    await move("16:00");
    await move("14:00");
    await agreeOn(null);
    await declines();
    await agreeOn(false);
});

test("a program's move and move back clear the answer", async () => {
    const { salon, declines, agreeOn } = await rivals();
    await declines();
    await salon.edit("appointment", "visit", { start: tomorrowAt("16:00"), end: tomorrowAt("17:00") });
    await salon.edit("appointment", "visit", { start: tomorrowAt("14:00"), end: tomorrowAt("15:00") });
    await agreeOn(null);
});

test("a late Confirmou for the old time leaves the no for the new one", async () => {
    const { b, move, upload, declines, agreeOn } = await rivals();
    await move("16:00");
    await upload();
    await declines();
    await b.write(setAnswer, ["visit"], true);
    await agreeOn(false);
});

test("of two answers given apart, the later stands", async () => {
    const { a, b, declines, agreeOn } = await rivals();
    await a.write(setAnswer, ["visit"], true);
    await declines();
    await agreeOn(false);
    await b.write(setAnswer, ["visit"], true);
    await agreeOn(true);
});

test("correcting her number clears an answer that the phone hadn't pulled, and not one given after it", async () => {
    const { a, declines, agreeOn } = await rivals();
    await declines();
    await a.write(saveClient, { id: "conceicao", phone: "+5521999990000" });
    await agreeOn(null);
    await a.write(saveClient, { id: "conceicao", phone: "+5521999991111" });
    await declines();
    await agreeOn(false);
});

test("a program's answer counts, outlasts its other edits, and is changed by hand and by link", async () => {
    const { salon, a, declines, agreeOn } = await rivals([
        wire("visitAnswer", "0001", {
            appointmentId: "visit",
            clientId: "conceicao",
            start: tomorrowAt("14:00"),
            isComing: false,
            answeredAt: toIso(Date.now()),
        }),
    ]);
    await salon.edit("appointment", "visit", { notes: "gel" });
    await salon.edit("client", "conceicao", { name: "Ceição" });
    await agreeOn(false);
    await a.write(setAnswer, ["visit"], true);
    await agreeOn(true);
    await declines();
    await agreeOn(false);
});

test("a visit whose answer a program deleted can be answered again", async () => {
    const { salon, a, declines, agreeOn } = await rivals();
    await declines();
    const [answer] = await salon.stored("visitAnswer");
    await salon.sync([{ ...answer, deleted: true }]);
    await agreeOn(null);
    await a.write(setAnswer, ["visit"], true);
    await agreeOn(true);
});
