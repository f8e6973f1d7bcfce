// Public calls against a book whose records are as large as they may be, on a heap that can't hold them.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { answerToken } from "../../core/linkTokens.js";
import { range } from "../../core/lists.js";
import { appointment, booked, dayFromNow, openSalon, tomorrowAt } from "../support/salon.js";
import { wire } from "../support/samples.js";
import { startTestServer } from "../support/server.js";

// One wide character doubles what a string takes in memory.
const PADDING = {
    ...Object.fromEntries(range(48).map((index) => [`pad${index}`, "€".padEnd(2000, "x")])),
    // PostgreSQL refuses to read any field of a JSON text that holds one of these.
    unreadable: "\0 \ud83d \\\0 \\u0000",
};

async function padded(recordOf) {
    const server = await startTestServer({ NODE_OPTIONS: "--max-old-space-size=96" });
    after(() => server.stop("SIGKILL"));
    const salon = await openSalon(server, { records: booked() });
    const { linkSecret } = await salon.sync();
    for (const batch of range(100)) {
        const records = range(4).map((index) => recordOf(`padded-${batch}-${index}`));
        assert.deepEqual((await salon.sync(records, Number.MAX_SAFE_INTEGER)).refused, []);
    }
    return { server, salon, linkSecret };
}

test("answer links, wrong and right, are served on a day of padded visits", async () => {
    const { server, salon, linkSecret } = await padded((id) =>
        appointment(id, id, tomorrowAt("16:00"), PADDING),
    );
    async function statusFor(clientId) {
        const token = answerToken(linkSecret, { id: clientId, phone: "+5521987654321" }, dayFromNow(1));
        return (await server.call(`GET /c/${salon.slug}/${token}`)).status;
    }
    assert.deepEqual(await Promise.all(["nobody", "conceicao"].map(statusFor)), [404, 200]);
});

test("a request is made and corrected among padded ones", async () => {
    const { salon } = await padded((id) =>
        wire("bookingRequest", id, {
            serviceId: "manicure",
            start: tomorrowAt("16:00"),
            clientName: "Bia",
            clientPhone: "+5521999990000",
            status: "pending",
            createdAt: tomorrowAt("00:00"),
            ...PADDING,
        }),
    );
    const ask = async (name) => (await salon.ask({ name, formId: "a-form-of-her-own" })).status;
    assert.deepEqual([await ask("Lia"), await ask("Lia Reis")], [201, 201]);
});
