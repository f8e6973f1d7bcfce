import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "../../core/lists.js";
import { addDoneService } from "../../data/edits/appointments.js";
import { removePayment } from "../../data/edits/payments.js";
import { saveService } from "../../data/edits/setup.js";
import { deleteNamelessVisit, serveNow } from "../../data/edits/walkIns.js";
import { searchClients } from "../../data/queries/clients.js";
import { readReport } from "../../data/queries/finance.js";
import { openDesk } from "../support/desk.js";
import { bookedAhead, paymentsOn } from "../support/money.js";
import { bookAt, contentsOf } from "../support/phone.js";
import { at, ZONE } from "../support/samples.js";

test("a nameless walk-in over a booked time is revenue, gets no message, and takes its payment along when deleted", async () => {
    const desk = await openDesk();
    await bookAt(desk.book, "2027-05-13 17:30");
    const serve = (method) =>
        desk.book.write(serveNow, { serviceIds: [desk.serviceId], priceCents: 4000, method });
    await assert.rejects(serve(), /escolha quem foi atendido/);
    const [id] = [await serve("cash"), await serve("pix")];
    const revenue = async () => (await desk.book.read(readReport, ZONE, "2027-05-01", "month")).total.revenue;
    assert.deepEqual(
        [await revenue(), await desk.outline(), (await desk.book.read(searchClients, "", 9)).length],
        [8000, {}, 1],
    );
    await assert.rejects(desk.book.write(removePayment, (await paymentsOn(desk, id))[0].id), /sempre pago/);
    await desk.book.write(deleteNamelessVisit, id);
    assert.deepEqual([await revenue(), (await contentsOf(desk.book)).payment.length], [4000, 1]);
});

test("a service added at Concluir raises the price and keeps the hours", async () => {
    const { desk, id } = await bookedAhead();
    await bookAt(desk.book, "2027-05-14 11:00");
    await desk.book.write(
        addDoneService,
        id,
        await desk.book.write(saveService, { name: "Barba", durationMin: 30, priceCents: 3500 }),
    );
    assert.deepEqual(pick(await desk.visit(id), ["priceCents", "end"]), {
        priceCents: 21500,
        end: at("2027-05-14 11:00"),
    });
});
