import assert from "node:assert/strict";
import { after, test } from "node:test";
import { answerToken } from "../../core/answers.js";
import { range } from "../../core/lists.js";
import { appointment, booked, client, dayFromNow, openSalon, tomorrowAt } from "../support/salon.js";
import { at } from "../support/samples.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer({ TRUST_PROXY: "true" });
after(() => server.stop());

let visitors = 0;

async function linkTo(salon, clientId, ...times) {
    const { linkSecret } = await salon.sync();
    return `/c/${salon.slug}/${answerToken(linkSecret, { clientId, date: dayFromNow(1), starts: times.map(tomorrowAt) })}`;
}

/** A salon with Conceição at 14h and 16h tomorrow, her link, and a visitor with an address of her own. */
async function linked() {
    const salon = await openSalon(server, {
        records: [...booked(), appointment("later", "conceicao", tomorrowAt("16:00"))],
    });
    const headers = { "x-forwarded-for": `203.0.113.${++visitors}` };
    const path = await linkTo(salon, "conceicao", "14:00", "16:00");
    return {
        salon,
        path,
        open: (other = path) => server.call(`GET ${other}`, undefined, { headers }),
        answer: (answer) => server.call(`POST ${path}`, { answer }, { headers }),
        answers: async () => (await salon.stored("visitAnswer")).map(({ data }) => data.isComing),
    };
}

test("opening the link changes nothing, and shows her day without her name or number", async () => {
    const { salon, path, open } = await linked();
    const { latest } = await salon.sync();
    const { status, body } = await open();
    assert.deepEqual([status, (await salon.sync()).latest], [200, latest]);
    assert.match(body, /às 14h · Manicure\n.*às 16h · Manicure/);
    assert.doesNotMatch(body, /Concei|98765/i);
    assert.equal((await open(`${path.toUpperCase().replace("/C/", "/c/")}.%F0%9F%98%8A`)).body, body);
});

test("an answer covers the day, is stored once however often it is given, and can be changed", async () => {
    const { salon, answer, answers } = await linked();
    assert.match((await answer("yes")).body, /Horário confirmado/);
    const { latest } = await salon.sync();
    await answer("yes");
    assert.deepEqual([await answers(), (await salon.sync()).latest], [[true, true], latest]);
    assert.match((await answer("no")).body, /não vai poder/);
    assert.deepEqual(
        [await answers(), (await salon.stored("appointment"))[0].data.status],
        [[false, false], "scheduled"],
    );
    assert.equal((await answer("talvez")).status, 400);
});

for (const [what, changes] of Object.entries({
    moved: { start: tomorrowAt("10:00"), end: tomorrowAt("11:00") },
    cancelled: { status: "cancelled" },
    "given away": { clientId: "bia" },
})) {
    test(`once a visit is ${what}, the old link gets the page of any wrong one, and stores nothing`, async () => {
        const { salon, path, open, answer, answers } = await linked();
        await salon.edit("appointment", "visit", changes);
        const wrong = await open(`/c/${salon.slug}/g3z0123456789abcdef`);
        for (const reply of [
            await open(),
            await answer("yes"),
            await open(path.slice(0, -5)),
            await open(`/c/${salon.slug}`),
        ])
            assert.deepEqual(reply, wrong);
        assert.deepEqual([wrong.status, await answers()], [404, []]);
        assert.match(wrong.body, /wa\.me\/5511912345678/);
    });
}

for (const status of ["completed", "no_show"]) {
    test(`once her first visit is ${status}, the link answers for the second, and so does a new one`, async () => {
        const { salon, open, answer } = await linked();
        await salon.edit("appointment", "visit", { status });
        const { body } = await open();
        assert.deepEqual(body.match(/às \d+h/g), ["às 16h"]);
        assert.equal((await open(await linkTo(salon, "conceicao", "16:00"))).body, body);
        await answer("yes");
        assert.deepEqual(
            (await salon.stored("visitAnswer")).map(({ data }) => data.appointmentId),
            ["later"],
        );
    });
}

test("a link outlasts joins, and covers only the visits that it was made for", async () => {
    const { salon, open } = await linked();
    const deletedAt = tomorrowAt("00:00");
    await salon.sync([
        client("kept", "Conceição Lima"),
        client("twin", "Ceição", null, { joinedTo: "kept", deletedAt }),
        appointment("own", "kept", tomorrowAt("15:00")),
    ]);
    await salon.edit("client", "conceicao", { joinedTo: "twin", deletedAt });
    for (const id of ["visit", "later"]) await salon.edit("appointment", id, { clientId: "kept" });
    const hoursAt = async (path) => (await open(path)).body.match(/às \d+h/g);
    assert.deepEqual(await hoursAt(), ["às 14h", "às 16h"]);
    assert.deepEqual(await hoursAt(await linkTo(salon, "kept", "15:00")), ["às 15h"]);
});

test("a link cut anywhere, even inside an escape, gets the neutral page", async () => {
    const { salon, path, open } = await linked();
    const [ofSalon, ofNobody] = [await open(`/c/${salon.slug}`), await open("/c/nenhum")];
    for (const end of ["%", "%F0%9F", "%F?a=%"]) assert.deepEqual(await open(path + end), ofSalon);
    for (const cut of ["/c", "/c/", "/c/%"]) assert.deepEqual(await open(cut), ofNobody);
    assert.deepEqual(await open(`/agendar/${salon.slug}%`), await open("/agendar/nenhum"));
});

test("a link to a visit that is past gets the neutral page", async () => {
    const start = at(`${dayFromNow(-1)} 14:00`);
    const salon = await openSalon(server, { records: [appointment("old", "ana", start)] });
    const token = answerToken((await salon.sync()).linkSecret, {
        clientId: "ana",
        date: dayFromNow(-1),
        starts: [start],
    });
    assert.equal((await server.call(`GET /c/${salon.slug}/${token}`)).status, 404);
});

test("a flood of guesses is refused, and a right link still opens", async () => {
    const { salon, open } = await linked();
    const statuses = [];
    for (const index of range(32))
        statuses.push((await open(`/c/${index % 2 ? salon.slug : "nenhum"}/${index}`)).status);
    assert.deepEqual([statuses[29], statuses[30], (await open()).status], [404, 429, 200]);
});
