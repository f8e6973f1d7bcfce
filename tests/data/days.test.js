// Random days of changes of mind, on the real book and on a model that shares no rule with it.
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../../core/calendar.js";
import { ascending, range, sum } from "../../core/lists.js";
import { chargeDraft } from "../../core/messaging/charges.js";
import { confirmationDraft } from "../../core/messaging/drafts.js";
import { dateIn, DAY } from "../../core/time.js";
import { setStatus } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { receivePayment, undoPayment } from "../../data/edits/payments.js";
import { clientById } from "../../data/queries/clients.js";
import { readReport } from "../../data/queries/finance.js";
import { seededRandom } from "../../scripts/random.js";
import { balance, dayModel, dayOf } from "../support/dayModel.js";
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
    Cobranças: ({ amountCents }) => [amountCents],
    "Aguardando pagamento": ({ amountCents }) => [amountCents],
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
            asked: byId(visits, (visit) => ({ price: visit.price, balance: balance(visit) })),
            amount: draft.amountCents,
            isInAdvance: visits[0].status === "scheduled",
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
        const [client, slot, price] = [anyClient(), anySlot(), random.between(4, 12) * 1000];
        if (!isFree(slot)) return;
        const id = await desk.add(client, wallClockOf(slot), { priceCents: price });
        model.visits.push({ id, client, slot, price, status: "scheduled", payments: [] });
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
        onVisit(["scheduled", "completed"], (visit) =>
            desk.edit(visit.id, { priceCents: (visit.price = random.between(4, 12) * 1000) }),
        ),
        onVisit(["scheduled", "completed"], async (visit) => {
            if (balance(visit) < 2000) return;
            const isDeposit = random.chance(60);
            if (!isDeposit) visit.price -= 1000;
            const amountCents = isDeposit ? 1000 : balance(visit);
            await tell(chargeDraft([await desk.visit(visit.id)], { amountCents, isDeposit }), false);
            model.log.at(-1).discounted = !isDeposit && {
                visit,
                price: visit.price,
                paymentCount: visit.payments.length,
            };
        }),
        onVisit(["scheduled", "completed"], async (visit) => {
            const visits = visit.status === "completed" ? model.owed(visit.client) : [visit];
            let left = Math.min(random.between(1, 9) * 1000, sum(visits, balance));
            if (left === 0) return;
            await book.write(
                receivePayment,
                visits.map(({ id }) => id),
                { method: "pix", amountCents: left, isDeposit: true },
            );
            for (const each of visits.sort(ascending(({ slot }) => slot))) {
                const share = Math.min(left, balance(each));
                if (share > 0) model.pay(each, share);
                left -= share;
            }
        }),
        onVisit(
            ["scheduled", "completed"],
            (visit) => visit.payments.pop() && book.write(undoPayment, visit.id),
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
    test(`Para enviar and every amount agree with the model (seed ${seed})`, async () => {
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
        for (const id of Object.keys(model.phones))
            assert.equal(
                (await desk.book.read(clientById, id, FIRST_DAY)).owedCents,
                sum(model.owed(id), balance),
            );
        const { revenue, held } = (await desk.book.read(readReport, ZONE, FIRST_DAY, "year")).total;
        assert.equal(
            revenue + held,
            sum(
                model.visits.flatMap(({ payments }) => payments),
                (cents) => cents,
            ),
        );
        assert.ok(model.log.length > 0);
    });
}
