import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, dateOf } from "../../core/calendar.js";
import { productForm, productValues, savedProductForm } from "../../core/forms/product.js";
import { range, sum } from "../../core/lists.js";
import { moneyScale, scaleWords } from "../../core/moneyScale.js";
import { completeVisit, setStatus } from "../../data/edits/appointments.js";
import { deleteClient } from "../../data/edits/clients.js";
import { saveExpense } from "../../data/edits/expenses.js";
import { receivePayment } from "../../data/edits/payments.js";
import { moveStock, saveProduct, takeLowStockAlerts } from "../../data/edits/stock.js";
import { readReport } from "../../data/queries/finance.js";
import { productById } from "../../data/queries/stock.js";
import { visitById } from "../../data/queries/visits.js";
import { seededRandom } from "../../scripts/random.js";
import { bookAt, onboard, openPhone } from "../support/phone.js";
import { ZONE } from "../support/samples.js";

async function earn(book, wallClock, priceCents) {
    const id = await bookAt(book, wallClock, { priceCents });
    await book.write(completeVisit, id, { payment: priceCents > 0 && { method: "pix" } });
    return id;
}

test("revenue is completed and paid, in the salon's month, whoever has been deleted since", async () => {
    const book = await openPhone();
    await onboard(book);
    const late = await earn(book, "2027-05-31 23:30", 10000);
    await book.write(deleteClient, (await book.read(visitById, late)).clientId);
    await book.write(setStatus, await bookAt(book, "2027-05-10 10:00"), "completed");
    await book.write(receivePayment, [await bookAt(book, "2027-05-11 10:00")], { method: "cash" });
    await book.write(saveExpense, { date: "2027-06-01", category: "Aluguel", amountCents: 3000 });
    const totalOf = async (date) => (await book.read(readReport, ZONE, date, "month")).total;
    assert.deepEqual(await totalOf("2027-05-15"), {
        revenue: 10000,
        kept: 0,
        expenses: 0,
        profit: 10000,
    });
    assert.deepEqual(await totalOf("2027-06-15"), {
        revenue: 0,
        kept: 0,
        expenses: 3000,
        profit: -3000,
    });
});

test("a year's twelve months add up to its totals, and each equals its own report", async () => {
    const book = await openPhone();
    await onboard(book);
    const random = seededRandom(7);
    const expected = { revenue: 0, kept: 0, expenses: 0 };
    for (const date of range(124).map((index) => addDays("2026-12-31", index * 3))) {
        const [revenue, expenses] = [random.between(0, 20000), random.between(1, 20000)];
        await earn(book, `${date} ${random.pick(["00:00", "23:30"])}`, revenue);
        await book.write(saveExpense, { date, category: "Materiais", amountCents: expenses });
        if (!date.startsWith("2027")) continue;
        expected.revenue += revenue;
        expected.expenses += expenses;
    }
    const { parts: months, total } = await book.read(readReport, ZONE, "2027-07-04", "year");
    assert.deepEqual(total, { ...expected, profit: sum(months, (month) => month.profit) });
    for (const index of range(12)) {
        const { first: _first, next: _next, ...figures } = months[index];
        assert.deepEqual(
            figures,
            (await book.read(readReport, ZONE, dateOf(2027, index + 1, 9), "month")).total,
        );
    }
});

test("a month is told in weeks from Monday, in the salon's zone and cut to the month", async () => {
    const book = await openPhone();
    await onboard(book);
    await earn(book, "2027-05-02 23:30", 1000);
    await earn(book, "2027-05-03 00:30", 2000);
    for (const date of ["2027-04-30", "2027-05-31", "2027-06-01"])
        await book.write(saveExpense, { date, category: "Materiais", amountCents: 300 });
    const { parts } = await book.read(readReport, ZONE, "2027-05-15", "month");
    assert.deepEqual(
        parts.map(({ first, profit }) => `${first.slice(-2)}: ${profit}`),
        ["01: 1000", "03: 2000", "10: 0", "17: 0", "24: 0", "31: -300"],
    );
});

test("a chart's scale has round marks that hold every bar", () => {
    assert.deepEqual(moneyScale([163000, 2000]), { step: 50000, above: 4, below: 0 });
    assert.deepEqual(moneyScale([12000, -20000]), { step: 10000, above: 2, below: 2 });
    assert.deepEqual(moneyScale([-1]), { step: 100, above: 1, below: 1 });
    assert.deepEqual([0, 50000, -150000, 2e8].map(scaleWords), ["0", "500", "-1,5 mil", "2 mi"]);
});

test("stock never goes below zero, and its alert fires once until it is armed again", async () => {
    let now = Date.now();
    const book = await openPhone({ now: () => (now -= 1000) });
    const id = await book.write(saveProduct, {
        name: "Acetona",
        unit: "l",
        quantity: 3,
        minQuantity: 2,
        unitCostCents: 0,
    });
    const alertsAfter = async (delta) => {
        await book.write(moveStock, id, { delta, reason: "adjust" });
        return (await book.write(takeLowStockAlerts)).length;
    };
    assert.deepEqual(
        [await alertsAfter(-1), await alertsAfter(-1), await alertsAfter(1.1), await alertsAfter(-0.6)],
        [1, 0, 0, 1],
    );
    await assert.rejects(alertsAfter(-2), { message: "Só há 1,5 l no estoque." });
    await book.write(saveProduct, { id, quantity: 0.3 });
    assert.equal((await book.read(productById, id)).quantity, 0.3);
});

test("a saved product's cleared quantity is asked for, not read as zero", () => {
    const cleared = { ...productValues(), name: "Acetona" };
    assert.deepEqual(savedProductForm.safeParse(cleared).error.issues[0].path, ["quantity"]);
    assert.equal(savedProductForm.parse({ ...cleared, quantity: "0" }).quantity, 0);
    assert.equal(productForm.parse(cleared).quantity, 0);
});
