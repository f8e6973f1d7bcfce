// Random days with clients who simply remember the last time that they were given for each visit.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "../../core/lists.js";
import { confirmationDraft } from "../../core/messaging/drafts.js";
import { addMinutes, MINUTE } from "../../core/time.js";
import { setAnswer } from "../../data/edits/answers.js";
import { deleteAppointment, setStatus } from "../../data/edits/appointments.js";
import { seededRandom } from "../../scripts/random.js";
import { openDesk } from "../support/desk.js";
import { seeds } from "../support/property.js";
import { at } from "../support/samples.js";

const OFF = null;

function salonOf(desk, random, clientIds) {
    /** What each client expects of each visit, by "client visit": a start, or OFF. */
    const expects = new Map();
    /** Bookings that haven't stood ten minutes yet, as `{ since, start }`. */
    const fresh = new Map();
    const visits = [];
    const now = () => desk.clock().now;
    // No two visits ever share a time, so a time in a message says which visit it is about.
    let hours = 0;
    const newStart = () => addMinutes(at("2027-07-01"), 60 * (hours += random.between(1, 30)));

    function wait(minutes) {
        desk.wait(minutes);
        for (const [key, { since, start }] of fresh) {
            if (now() - since < 10 * MINUTE) continue;
            fresh.delete(key);
            expects.set(key, start);
        }
    }

    const keyOf = (visit) => `${visit.clientId} ${visit.id}`;
    const bookedNow = (visit) => fresh.set(keyOf(visit), { since: now(), start: visit.start });
    function learns(key, start) {
        fresh.delete(key);
        expects.set(key, start);
    }

    async function tell(draft, how = "send") {
        const hers = () => [...expects].filter(([key]) => key.startsWith(draft.client.id));
        const isCancellation = draft.kind === "cancellation";
        for (const old of isCancellation ? draft.visits.map(({ start }) => start) : (draft.before ?? [])) {
            const [key] = hers().find(([, start]) => start === old) ?? assert.fail(`she never had ${old}`);
            learns(key, OFF);
        }
        const named = isCancellation ? [how === "send" && draft.client.next].filter(Boolean) : draft.visits;
        for (const { id, start } of named) learns(`${draft.client.id} ${id}`, start);
        await desk[how](draft);
    }

    const notices = async () =>
        (await desk.list()).sections.filter(({ id }) => id === "notices").flatMap(({ data }) => data);

    const onVisit = (isOn, act) => () => {
        const fitting = visits.filter((visit) => visit.isOn === isOn);
        return fitting.length > 0 && act(random.pick(fitting.slice(-4)));
    };

    const leaving = (edit) =>
        onVisit(true, (visit) => {
            fresh.delete(keyOf(visit));
            visit.isOn = false;
            return edit(visit);
        });

    async function book() {
        const visit = { clientId: random.pick(clientIds), start: newStart(), isOn: true };
        visit.id = await desk.add(visit.clientId, "2027-07-01", { start: visit.start });
        visits.push(visit);
        bookedNow(visit);
    }

    const move = onVisit(true, (visit) => {
        [visit.start, visit.before] = [(random.chance(50) && visit.before) || newStart(), visit.start];
        if (fresh.has(keyOf(visit))) fresh.get(keyOf(visit)).start = visit.start;
        return desk.edit(visit.id, { start: visit.start });
    });

    const actions = [
        book,
        book,
        move,
        move,
        () => wait(random.pick([4, 4, 60, 30 * 60])),
        () => wait(4),
        leaving(({ id }) => desk.book.write(setStatus, id, "cancelled")),
        leaving((visit) => {
            visit.isOn = undefined;
            return desk.book.write(deleteAppointment, visit.id);
        }),
        leaving((visit) => {
            learns(keyOf(visit), OFF);
            return desk.book.write(setStatus, visit.id, "cancelled", { isByClient: true });
        }),
        leaving(async (visit) => {
            clientIds.push(await desk.addClient("Bia", "+5521987650000"));
            Object.assign(visit, { clientId: clientIds.at(-1), isOn: true });
            bookedNow(visit);
            await desk.edit(visit.id, { client: { id: visit.clientId } });
        }),
        onVisit(false, (visit) => {
            if (!expects.has(keyOf(visit))) return undefined;
            visit.isOn = true;
            return desk.book.write(setStatus, visit.id, "scheduled");
        }),
        onVisit(true, async ({ id }) => tell(confirmationDraft(await desk.visit(id)))),
        onVisit(true, (visit) => {
            learns(keyOf(visit), visit.start);
            return desk.book.write(setAnswer, [visit.id], true);
        }),
        async () => {
            const rows = await notices();
            if (rows.length > 0) await tell(random.pick(rows).draft, random.pick(["send", "skip"]));
        },
    ];
    return {
        actions,
        wait,
        tell,
        notices,
        expects,
        booked: () => visits.filter(({ isOn }) => isOn).map((visit) => [keyOf(visit), visit.start]),
    };
}

for (const seed of seeds(15)) {
    test(`once Avisos is empty each client expects what the book says, and was told no old time that she didn't have (seed ${seed})`, async () => {
        const [desk, random] = [await openDesk(), seededRandom(seed)];
        const salon = salonOf(desk, random, [
            await desk.addClient("Ana", "+5521987654321"),
            await desk.addClient("Lia"),
        ]);
        for (const _round of range(4)) {
            for (const _step of range(25)) {
                await random.pick(salon.actions)();
                salon.wait(1 / 60);
            }
            for (let rows; (rows = await salon.notices()).length > 0;) await salon.tell(rows[0].draft);
            salon.wait(10);
            assert.deepEqual(
                [...salon.expects].filter(([, start]) => start !== OFF).sort(),
                salon.booked().sort(),
            );
        }
    });
}
