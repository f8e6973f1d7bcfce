import assert from "node:assert/strict";
import { test } from "node:test";
import { balanceOf } from "../../core/payments.js";
import { completeVisit, deleteAppointment, setStatus } from "../../data/edits/appointments.js";
import { addCredit, refundVisit, removePayment, returnCredit } from "../../data/edits/payments.js";
import { amounts, bookedAhead, figures, owing, pay, paymentsOn } from "../support/money.js";

test("R$ 260 ahead covers three R$ 70 visits, and leaves R$ 20 to forgive at the fourth", async () => {
    const { desk, ana } = await owing();
    await desk.book.write(addCredit, ana, { method: "pix", amountCents: 26000 });
    const asked = [];
    for (const day of [1, 2, 3, 4]) {
        const id = await desk.add(ana, `2027-05-0${day} 10:00`, { priceCents: 7000 });
        asked.push(balanceOf(await desk.visit(id)));
        await desk.book.write(completeVisit, id, { isForgiven: day === 4 });
        assert.deepEqual(await amounts(desk, "Cobranças"), []);
    }
    assert.deepEqual(asked, [0, 0, 0, 2000]);
    assert.deepEqual(await figures(desk, ana), { owed: 0, credit: 0, revenue: 26000 });
});

for (const [money, expected] of Object.entries({
    kept: { credit: 0, revenue: 5000 },
    credit: { credit: 5000, revenue: 0 },
    returned: { credit: 0, revenue: 0 },
})) {
    test(`a deposit that is ${money} after a no-show, a deletion or a change of client`, async () => {
        for (const leave of [
            ({ book }, id) => book.write(setStatus, id, "no_show", { money }),
            ({ book }, id) => book.write(deleteAppointment, id, money),
            (desk, id) => desk.edit(id, { client: { name: "Bia" }, money }),
        ]) {
            const { desk, ana, id } = await bookedAhead(5000);
            await leave(desk, id);
            assert.deepEqual(await figures(desk, ana), { owed: 0, ...expected });
        }
    });
}

test("R$ 170 of R$ 180 is revenue, and the rest is owed", async () => {
    const { desk, ana, ids } = await owing(18000);
    await pay(desk, ids, 17000);
    assert.deepEqual(await figures(desk, ana), { owed: 1000, credit: 0, revenue: 17000 });
});

test("refunds never pass what she paid, also by removing a payment", async () => {
    const { desk, ana, id } = await owing(8000);
    await pay(desk, [id]);
    const refund = (amountCents) => desk.book.write(refundVisit, id, { method: "pix", amountCents });
    await assert.rejects(refund(8001), /você recebeu R\$ 80,00/);
    await assert.rejects(
        desk.book.write(returnCredit, ana, { method: "pix", amountCents: 1 }),
        /O crédito é de R\$ 0,00/,
    );
    await refund(3000);
    const paid = (await paymentsOn(desk, id)).find(({ cents }) => cents > 0);
    await assert.rejects(desk.book.write(removePayment, paid.id), /Remova antes a devolução/);
    assert.deepEqual(await figures(desk, ana), { owed: 0, credit: 0, revenue: 5000 });
});
