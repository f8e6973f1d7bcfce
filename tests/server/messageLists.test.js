import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pick, range } from "../../core/lists.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { startList } from "../../data/edits/messageLists.js";
import { logMessage, removeMessages } from "../../data/edits/messages.js";
import { readDueList } from "../../data/queries/due.js";
import { journalled, undo } from "../../data/undo.js";
import { samplePhone } from "../../scripts/sampleBook.js";
import { client, openSalon } from "../support/salon.js";
import { ZONE } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

test("a list that stops midway goes on from another phone, and everyone gets it once", async () => {
    const clientIds = range(24).map((index) => `c${index}`);
    const salon = await openSalon(server, {
        records: clientIds.map((id, index) => client(id, "Ana", samplePhone(index))),
    });
    const [a, b, syncBoth] = await twoPhones(server, salon);
    await a.write(startList, { kind: "own", name: "Preços", body: "Oi!", clientIds });
    const sections = async (phone) =>
        (await phone.read(readDueList, { zone: ZONE, now: Date.now() })).sections;
    const got = [];
    async function sendNext(phone) {
        const [
            {
                data: [{ draft }],
            },
        ] = await sections(phone);
        got.push(draft.client.id);
        return (await phone.write(journalled, logMessage, logEntry(draft, "Oi!", Date.now()))).journal;
    }

    for (const _ of range(12)) await sendNext(a);
    await a.write(undo, await sendNext(a));
    got.pop();
    await syncBoth();
    const { stamp } = (await sections(b)).at(-1).data[3];
    await b.write(removeMessages, stamp.ids);
    got.splice(got.indexOf(stamp.clientId), 1);
    assert.deepEqual(pick((await sections(b))[0].list, ["sent", "total"]), { sent: 11, total: 24 });
    for (const _ of range(13)) await sendNext(b);
    await syncBoth();
    assert.deepEqual([got.sort(), (await sections(a))[0].list.stop], [clientIds.sort(), "finished"]);
});
