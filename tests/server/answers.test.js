import assert from "node:assert/strict";
import { after, test } from "node:test";
import { parsePix } from "pix-utils";
import { answerToken, paymentToken } from "../../core/linkTokens.js";
import { range } from "../../core/lists.js";
import { appointment, booked, client, dayFromNow, openSalon, tomorrowAt } from "../support/salon.js";
import { at } from "../support/samples.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer({ TRUST_PROXY: "true" });
after(() => server.stop());

let visitors = 0;

async function linkTo(salon, id, date = dayFromNow(1)) {
    const { linkSecret } = await salon.sync();
    return `/c/${salon.slug}/${answerToken(linkSecret, { id, phone: "+5521987654321" }, date)}`;
}

/** A salon with Conceição at 14h and 16h tomorrow, her link, and a visitor with an address of her own. */
async function linked() {
    const salon = await openSalon(server, {
        records: [...booked(), appointment("later", "conceicao", tomorrowAt("16:00"))],
    });
    const headers = { "x-forwarded-for": `203.0.113.${++visitors}` };
    const path = await linkTo(salon, "conceicao");
    return {
        salon,
        path,
        open: (other = path) => server.call(`GET ${other}`, undefined, { headers }),
        answer: (answer, shown) => server.call(`POST ${path}`, { answer, shown }, { headers }),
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

test("the link outlives a move within the day, and an answer is only for the times that the page showed", async () => {
    const { salon, open, answer, answers } = await linked();
    const [, shown] = (await open()).body.match(/name="shown" value="(.*?)"/);
    await salon.edit("appointment", "visit", { start: tomorrowAt("10:00"), end: tomorrowAt("11:00") });
    assert.match((await answer("yes", shown)).body, /Posso confirmar[^]*às 10h[^]*às 16h/);
    assert.deepEqual(await answers(), [true]);
});

test("Confirmo for a new visit doesn't touch those that she declined", async () => {
    const { salon, answer, answers } = await linked();
    await answer("no");
    await salon.sync([appointment("early", "conceicao", tomorrowAt("10:00"))]);
    assert.deepEqual((await answer("yes")).body.match(/às \d+h/g), ["às 10h"]);
    assert.deepEqual(await answers(), [false, false, true]);
});

test("a payment link shows the code for its amount and the present key, and a changed one gets the neutral page", async () => {
    const { salon, open } = await linked();
    const path = `/p/${salon.slug}/${paymentToken((await salon.sync()).linkSecret, { amountCents: 8000, txid: "0123abcd" })}`;
    await salon.edit("business", salon.ownerId, { pixKey: "nova@example.com", merchantName: "<img src=x>" });
    const { body } = await open(`${path}).%F0%9F%92%85`);
    const read = parsePix(
        body
            .match(/id="code">(.*?)<\/p>/)[1]
            .replace("&lt;", "<")
            .replace("&gt;", ">"),
    );
    assert.deepEqual([read.pixKey, read.transactionAmount, read.txid], ["nova@example.com", 80, "0123abcd"]);
    assert.doesNotMatch(body, /<img src=x/);
    const neutral = await open(`/c/${salon.slug}`);
    for (const wrong of [path.slice(0, -1), path.replace("/000668", "/000669"), path.replace("abcd", "abce")])
        assert.deepEqual(await open(wrong), neutral);
    assert.match(neutral.body, /class="second " href="\/agendar\//);
    assert.match((await open("/pix")).body, /não vale mais/);
});

for (const [what, changes] of Object.entries({
    "her number is corrected": [["client", "conceicao", { phone: "+5521999990000" }]],
    "both visits have left her": [
        ["appointment", "visit", { status: "cancelled" }],
        ["appointment", "later", { clientId: "bia" }],
    ],
})) {
    test(`once ${what}, the link gets the page of any wrong one, and stores nothing`, async () => {
        const { salon, path, open, answer, answers } = await linked();
        for (const change of changes) await salon.edit(...change);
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

for (const status of ["completed", "no_show", "cancelled"]) {
    test(`once her first visit is ${status}, the link answers for the second`, async () => {
        const { salon, open, answer } = await linked();
        await salon.edit("appointment", "visit", { status });
        const { body } = await open();
        assert.deepEqual(body.match(/às \d+h/g), ["às 16h"]);

        await answer("yes");
        assert.deepEqual(
            (await salon.stored("visitAnswer")).map(({ data }) => data.appointmentId),
            ["later"],
        );
    });
}

test("a link outlasts joins that keep her number", async () => {
    const { salon, open } = await linked();
    const deletedAt = tomorrowAt("00:00");
    await salon.sync([
        client("kept", "Conceição Lima", "+5521987654321"),
        client("twin", "Ceição", null, { joinedTo: "kept", deletedAt }),
        appointment("own", "kept", tomorrowAt("15:00")),
    ]);
    await salon.edit("client", "conceicao", { joinedTo: "twin", deletedAt });
    for (const id of ["visit", "later"]) await salon.edit("appointment", id, { clientId: "kept" });
    assert.deepEqual((await open()).body.match(/às \d+h/g), ["às 14h", "às 15h", "às 16h"]);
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
    const salon = await openSalon(server, { records: [booked()[0], appointment("old", "conceicao", start)] });
    assert.equal((await server.call(`GET ${await linkTo(salon, "conceicao", dayFromNow(-1))}`)).status, 404);
});

test("a flood of guesses is refused, and a right link still opens", async () => {
    const { salon, open } = await linked();
    const statuses = [];
    for (const index of range(32))
        statuses.push((await open(`/c/${index % 2 ? salon.slug : "nenhum"}/${index}`)).status);
    assert.deepEqual([statuses[29], statuses[30], (await open()).status], [404, 429, 200]);
});
