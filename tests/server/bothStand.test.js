// Edits on two phones that once cost one of the two.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { linesOf } from "../../core/notes.js";
import { saveAppointment } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { visitById } from "../../data/queries/visits.js";
import { startOver } from "../../data/queue.js";
import { mustFind } from "../../data/writes.js";
import { booked, openSalon, tomorrowAt } from "../support/salon.js";
import { wire } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

const inStep = async (...records) => twoPhones(server, await openSalon(server, { records }));

for (const order of ["move first", "service first"]) {
    test(`a move on one phone and another service on the other both stand (${order})`, async () => {
        const [a, b, syncBoth] = await inStep(
            ...booked(),
            wire("service", "feet", { name: "Pé", durationMin: 30, priceCents: 4000 }),
        );
        const edits = [
            [a, { start: tomorrowAt("09:00") }],
            [b, { serviceIds: ["manicure", "feet"], priceCents: 12000 }],
        ];
        for (const [phone, edit] of order === "move first" ? edits : edits.reverse())
            await phone.write(saveAppointment, { id: "visit", ...edit });
        await syncBoth();
        const { start, end, serviceIds, priceCents } = await a.read(visitById, "visit");
        assert.deepEqual(
            [start, end, serviceIds.length, priceCents],
            [tomorrowAt("09:00"), tomorrowAt("10:30"), 2, 12000],
        );
    });
}

for (const [type, id, save] of [
    ["client", "conceicao", saveClient],
    ["appointment", "visit", saveAppointment],
]) {
    test(`two phones' texts both stand in a ${type}'s notes, and a line that she removes stays removed`, async () => {
        const [a, b, syncBoth] = await inStep(...booked());
        const write = (phone, notes) => phone.write(save, { id, notes });
        async function agreed() {
            await syncBoth();
            const [onA, onB] = await Promise.all([a, b].map((phone) => phone.read(mustFind, type, id)));
            assert.deepEqual(onA, onB);
            return [onA.notes, onA.otherNotes].flatMap(linesOf).sort();
        }

        await write(a, "Alergia a acetona");
        await write(b, "Gosta de nude");
        assert.deepEqual(await agreed(), ["Alergia a acetona", "Gosta de nude"]);
        await write(a, "Alergia a acetona");
        await b.write(startOver);
        assert.deepEqual(await agreed(), ["Alergia a acetona"]);
        const long = ["a", "b"].map((letter) => letter.repeat(1500));
        await write(a, long[0]);
        await write(b, long[1]);
        assert.deepEqual(await agreed(), long);
    });
}
