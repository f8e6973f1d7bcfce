// Random days of changes of mind, on the real book and on a model that shares no rule with it.
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../../core/calendar.js";
import { ascending, range } from "../../core/lists.js";
import { chargeDraft } from "../../core/messaging/charges.js";
import { confirmationDraft } from "../../core/messaging/drafts.js";
import { dateIn, DAY } from "../../core/time.js";
import { setStatus } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { seededRandom } from "../../scripts/random.js";
import { dayModel, dayOf } from "../support/dayModel.js";
import { openDesk } from "../support/desk.js";
import { ZONE } from "../support/samples.js";

const FIRST_SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 12);
const STEPS = 140;
const FIRST_DAY = "2027-05-10";
const PHONES = ["+5521987650001", "+5521987650002", "+5521987650003"];

const wallClockOf = (slot) => `${addDays(FIRST_DAY, dayOf(slot))} ${slot % 100}:00`;
const dayOfInstant = (instant) => (Date.parse(dateIn(ZONE, instant)) - Date.parse(FIRST_DAY)) / DAY;

const LINES = {
    Avisos: ({ kind, visits }) => visits.map(({ id }) => `${kind} ${id}`),
    Lembretes: ({ visits }) => [`day ${dayOfInstant(visits[0].start)}`],
};

function movesOf(desk, model, random) {
    const { book } = desk;
    const anyClient = () => random.pick(Object.keys(model.phones));
    const isFree = (slot) => !model.visits.some((visit) => visit.slot === slot);
    const anySlot = () => (model.today + random.between(0, 2)) * 100 + random.between(10, 17);
    const onVisit = (status, move) => async () => {
        const fitting = model.visits.filter((visit) => status.includes(visit.status));
        if (fitting.length > 0) await move(random.pick(fitting.slice(-5)));
    };
    const setTo = (status) => (visit) => book.write(setStatus, visit.id, (visit.status = status));

    async function tell(draft, skipped) {
        const visits = model.visits.filter(({ id }) => draft.visits.some((visit) => visit.id === id));
        const byId = (some, valueOf) => Object.fromEntries(some.map((visit) => [visit.id, valueOf(visit)]));
        // Of the charges, only Sinal gives the hour, and that tells nothing once the visit is past.
        const isTold = ({ status, slot }) =>
            !draft.amountCents ||
            (draft.kind === "deposit" && !skipped && status === "scheduled" && dayOf(slot) >= model.today);
        model.log.push({
            id: await (skipped ? desk.skip : desk.send)(draft),
            kind: draft.kind,
            client: draft.client.id,
            phone: model.phones[draft.client.id],
            day: model.today,
            ids: visits.map(({ id }) => id),
            told: byId(visits.filter(isTold), ({ slot }) => (draft.kind === "cancellation" ? "off" : slot)),
            skipped,
        });
    }
    const onRow = (isWanted, move) => async () => {
        const rows = (await desk.list()).sections.flatMap(({ data }) => data);
        const fitting = rows.filter((row) => row.draft.kind !== "thanks" && isWanted(row));
        if (fitting.length > 0)
            await move(random.pick(fitting.sort(ascending(({ draft }) => draft.visits[0].start))));
    };

    async function addClient() {
        const phone = random.pick(PHONES);
        model.phones[await desk.addClient("Ana", phone)] = phone;
    }
    async function bookOne() {
        const [client, slot] = [anyClient(), anySlot()];
        if (!isFree(slot)) return;
        model.visits.push({
            id: await desk.add(client, wallClockOf(slot)),
            client,
            slot,
            status: "scheduled",
        });
    }
    const moveOne = onVisit(["scheduled"], async (visit) => {
        const slot = visit.before && random.chance(60) ? visit.before : anySlot();
        if (!isFree(slot)) return;
        Object.assign(visit, { slot, before: visit.slot });
        model.reopen(visit);
        await desk.move(visit.id, wallClockOf(slot));
    });
    const sendOne = onRow(
        ({ stamp }) => !stamp?.skipped,
        ({ draft }) => tell(draft, false),
    );

    return [
        addClient,
        ...[bookOne, bookOne, moveOne, moveOne, sendOne, sendOne, sendOne, sendOne],
        onVisit(["scheduled", "cancelled"], async (visit) => {
            const client = anyClient();
            if (client === visit.client || dayOf(visit.slot) < model.today) return;
            model.reopen(Object.assign(visit, { client, status: "scheduled" }));
            await desk.edit(visit.id, { client: { id: client } });
        }),
        onVisit(["scheduled"], async (visit) => tell(confirmationDraft(await desk.visit(visit.id)), false)),
        onVisit(["scheduled"], setTo("cancelled")),
        onVisit(["scheduled"], (visit) => {
            const { id, client } = visit;
            model.log.push({
                kind: "her own",
                client,
                phone: model.phones[client],
                ids: [id],
                told: {},
                skipped: true,
            });
            return book.write(setStatus, id, (visit.status = "cancelled"), { isByClient: true });
        }),
        onVisit(["cancelled"], (visit) => {
            model.reopen(visit);
            return setTo("scheduled")(visit);
        }),
        onVisit(["scheduled"], setTo("completed")),
        onVisit(["scheduled", "completed"], async (visit) =>
            tell(chargeDraft([await desk.visit(visit.id)], desk.clock().now, 1000), false),
        ),
        onRow(
            ({ stamp }) => !stamp,
            ({ draft }) => tell(draft, true),
        ),
        onRow(
            ({ stamp }) => stamp,
            async ({ stamp, draft }) => {
                assert.ok(
                    model.log.every(
                        ({ id, client }) => !stamp.ids.includes(id) || client === draft.client.id,
                    ),
                );
                model.takeBack(stamp.ids);
                await desk.takeBack(stamp);
            },
        ),
        async () => {
            const id = anyClient();
            await book.write(saveClient, { id, phone: (model.phones[id] = random.pick(PHONES)) });
        },
        async () => {
            const [kept, twin] = [anyClient(), anyClient()];
            if (kept === twin) return;
            await book.write(mergeClient, kept, { id: twin });
            for (const row of model.log.filter(
                ({ client, phone }) => client === twin && phone === model.phones[twin],
            ))
                row.isOnAnyNumber ||= model.phones[twin] !== model.phones[kept];
            for (const each of [...model.visits, ...model.log]) if (each.client === twin) each.client = kept;
            delete model.phones[twin];
        },
        () => random.chance(50) && desk.setClock(`${addDays(FIRST_DAY, ++model.today)} 08:00`),
    ];
}

for (const seed of range(RUNS).map((index) => FIRST_SEED + index)) {
    test(`Avisos and Lembretes agree with the model (seed ${seed})`, async () => {
        const [desk, model, random] = [await openDesk(`${FIRST_DAY} 08:00`), dayModel(), seededRandom(seed)];
        const moves = movesOf(desk, model, random);
        await moves[0]();
        for (const step of range(STEPS)) {
            await random.pick(moves)();
            const lines = (await desk.list()).sections
                .filter(({ title }) => LINES[title])
                .flatMap(({ title, data }) =>
                    data.flatMap(({ draft }) =>
                        LINES[title](draft).map((line) => `${title} ${draft.client.id} ${line}`),
                    ),
                );
            assert.deepEqual([...new Set(lines)].sort(), model.expected(), `step ${step}`);
        }
        assert.ok(model.log.length > 0);
    });
}
