import assert from "node:assert/strict";
import { test } from "node:test";
import { NO_BIRTHDAY } from "../../core/birthday.js";
import { weekOf } from "../../core/calendar.js";
import {
    completeVisit,
    deleteAppointment,
    saveAppointment,
    setStatus,
} from "../../data/edits/appointments.js";
import { deleteClient, saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { removeService, saveService } from "../../data/edits/setup.js";
import { celebratingOn, clientById, searchClients } from "../../data/queries/clients.js";
import { readDueList } from "../../data/queries/due.js";
import { visitById } from "../../data/queries/visits.js";
import { queueStatus } from "../../data/queue.js";
import { openDesk } from "../support/desk.js";
import { bookAt, contentsOf, onboard, openPhone } from "../support/phone.js";
import { at, clockAt, ZONE } from "../support/samples.js";

async function newBook() {
    const book = await openPhone();
    return { book, serviceId: await onboard(book) };
}
const names = (clients) => clients.map((client) => client.name);

test("a clash names the other appointment and saves nothing; back-to-back is no clash", async () => {
    const { book } = await newBook();
    await bookAt(book, "2027-05-14 10:00");
    const before = [await contentsOf(book), await book.read(queueStatus)];
    await assert.rejects(bookAt(book, "2027-05-14 10:30", { client: { name: "Bia" } }), {
        message: "Conflito de horário: Ana Souza já tem horário das 10h às 11h.",
    });
    assert.deepEqual([await contentsOf(book), await book.read(queueStatus)], before);
    await bookAt(book, "2027-05-14 11:00");
    await bookAt(book, "2027-05-14 09:00");
});

test("a visit past midnight holds the next day's first minutes", async () => {
    const { book } = await newBook();
    await bookAt(book, "2027-05-14 23:30");
    await assert.rejects(bookAt(book, "2027-05-15 00:15"), /das 23h30 às 0h30/);
});

test("a cancelled visit frees its time, and bringing it back checks for a clash", async () => {
    const { book } = await newBook();
    const cancelled = await bookAt(book, "2027-05-14 10:00");
    await book.write(setStatus, cancelled, "cancelled");
    const rival = await bookAt(book, "2027-05-14 10:00");
    await assert.rejects(book.write(setStatus, cancelled, "scheduled"), /Conflito/);
    await book.write(deleteAppointment, rival);
    await book.write(setStatus, cancelled, "scheduled");
});

test("simultaneous saves take turns, so only one gets the slot", async () => {
    const { book } = await newBook();
    const results = await Promise.allSettled([
        bookAt(book, "2027-05-14 10:00"),
        bookAt(book, "2027-05-14 10:00"),
    ]);
    assert.deepEqual(
        results.map(({ status }) => status),
        ["fulfilled", "rejected"],
    );
});

test("changing or removing a service changes no visit already booked", async () => {
    const { book, serviceId } = await newBook();
    const id = await bookAt(book, "2027-05-14 10:00");
    await book.write(saveService, { id: serviceId, durationMin: 90, priceCents: 9900 });
    await book.write(removeService, serviceId);
    const { client, serviceIds } = await book.read(visitById, id);
    await book.write(saveAppointment, { id, client, serviceIds, start: at("2027-05-14 15:00") });
    const { end, priceCents, serviceNames } = await book.read(visitById, id);
    assert.deepEqual([end, priceCents, serviceNames], [at("2027-05-14 16:00"), 8000, ["Manicure"]]);
});

test("search ignores accents, case, order and the phone's mask, and takes % as text", async () => {
    const { book } = await newBook();
    await book.write(saveClient, { name: "Conceição D'Ávila", phone: "+5521987654321" });
    await book.write(saveClient, { name: "💅 Ângela 100%" });
    for (const typed of ["CONCEICAO", " davila  conc", "d’ávila", "(21) 9 8765", "021 98765-4321"]) {
        assert.deepEqual(names(await book.read(searchClients, typed, 9)), ["Conceição D'Ávila"], typed);
    }
    assert.deepEqual(names(await book.read(searchClients, "%", 9)), ["💅 Ângela 100%"]);
    assert.deepEqual(names(await book.read(searchClients, "", 1)), ["💅 Ângela 100%"]);
});

test("a deleted client is hidden; without history she also loses her details", async () => {
    const { book } = await newBook();
    const details = { phone: "+5521987654321", birthDay: 1, birthMonth: 2, notes: "alérgica" };
    const [regular, stranger] = [
        await book.write(saveClient, { name: "Ana", ...details }),
        await book.write(saveClient, { name: "Bia", ...details }),
    ];
    const visit = await bookAt(book, "2027-05-14 10:00", { client: { id: regular } });
    for (const id of [regular, stranger]) await book.write(deleteClient, id);
    assert.deepEqual(await book.read(searchClients, "", 9), []);
    assert.equal((await book.read(visitById, visit)).client.name, "Ana");
    assert.doesNotMatch(
        JSON.stringify(await book.read((sql) => sql.find("client", stranger))),
        /98765|alérgica|"birthDay":1/,
    );
});

test("two records of one person become one, with her visits and both notes", async () => {
    const { book } = await newBook();
    const kept = await book.write(saveClient, { name: "Ana", notes: "francesinha" });
    const twin = await book.write(saveClient, { name: "Ana Unha" });
    const visit = await bookAt(book, "2027-05-14 10:00", { client: { id: twin } });
    await book.write(completeVisit, visit, { payment: { method: "cash" } });
    await book.write(mergeClient, kept, {
        id: twin,
        ...NO_BIRTHDAY,
        birthDay: 3,
        birthMonth: 4,
        notes: "alérgica",
    });
    const { notes, birthDay, spentCents } = await book.read(clientById, kept, "2027-05-14");
    assert.deepEqual(
        [notes, birthDay, spentCents, await book.read(clientById, twin, "2027-05-14")],
        ["francesinha\nalérgica", 3, 8000, null],
    );
});

test("joining two records never cuts their notes", async () => {
    const { book } = await newBook();
    const kept = await book.write(saveClient, { name: "Ana", notes: "a".repeat(1500) });
    const twin = { name: "Ana Unha", ...NO_BIRTHDAY, notes: "b".repeat(1500) };
    const id = await book.write(saveClient, twin);
    const before = await contentsOf(book);
    await assert.rejects(book.write(mergeClient, kept, { ...twin, id }), { field: "notes" });
    assert.deepEqual(await contentsOf(book), before);
});

test("the week's birthdays cross New Year, and 29 February falls on the 28th in other years", async () => {
    const { book } = await newBook();
    for (const [name, birthDay, birthMonth] of [
        ["Ano Novo", 2, 1],
        ["Réveillon", 31, 12],
        ["Depois", 3, 1],
        ["Bissexta", 29, 2],
    ]) {
        await book.write(saveClient, { name, birthDay, birthMonth });
    }
    const celebrating = async (dates) =>
        (await book.read(celebratingOn, dates)).map((client) => `${client.name} ${client.birthdayOn}`);
    assert.deepEqual(await celebrating(weekOf("2027-12-29")), [
        "Réveillon 2027-12-31",
        "Ano Novo 2028-01-02",
    ]);
    assert.deepEqual(await celebrating(["2027-02-28"]), ["Bissexta 2027-02-28"]);
    assert.deepEqual(await celebrating(["2028-02-28"]), []);
    assert.deepEqual(await celebrating(["2028-02-29"]), ["Bissexta 2028-02-29"]);
});

test("reminders reach tomorrow, turn at the salon's midnight, and can reach further", async () => {
    const { book } = await newBook();
    await bookAt(book, "2027-05-18 10:00");
    const due = async (wallClock, remindThrough) => {
        const { dueCount, furtherDate } = await book.read(readDueList, {
            zone: ZONE,
            now: clockAt(wallClock),
            remindThrough,
        });
        return [dueCount, furtherDate];
    };
    assert.deepEqual(await due("2027-05-15 18:00"), [0, "2027-05-18"]);
    assert.deepEqual(await due("2027-05-15 18:00", "2027-05-18"), [1, null]);
    assert.deepEqual(await due("2027-05-16 23:59"), [0, "2027-05-18"]);
    assert.deepEqual(await due("2027-05-17 00:00"), [1, null]);
});

test("a search puts the name that was typed before those that only hold it, and finds an old eight-digit number", async () => {
    const { book } = await newBook();
    for (const name of ["Adriana A", "Adriana B", "Adriana C", "Alana", "Alana B", "Anabela", "Bia Ana"])
        await book.write(saveClient, { name });
    await book.write(saveClient, { name: "Ana Souza", phone: "+5521987654321" });
    assert.deepEqual(names(await book.read(searchClients, " ANA", 4)), [
        "Ana Souza",
        "Anabela",
        "Bia Ana",
        "Adriana A",
    ]);
    for (const typed of ["(21) 8765-4321", "+55 21 8765 4321", "021 8765-4321", "21 98765-432"])
        assert.deepEqual(names(await book.read(searchClients, typed, 9)), ["Ana Souza"], typed);
});

test("a cancelled visit that is given a new time is booked again, unless that time is taken", async () => {
    const { book } = await newBook();
    const id = await bookAt(book, "2099-05-14 10:00");
    await bookAt(book, "2099-05-14 15:00");
    await book.write(setStatus, id, "cancelled");
    const statusAfter = async (changes) =>
        (await book.read(visitById, await book.write(saveAppointment, { id, ...changes }))).status;
    assert.equal(await statusAfter({ notes: "ligou" }), "cancelled");
    await assert.rejects(statusAfter({ start: at("2099-05-14 15:00") }), /Conflito/);
    assert.equal(await statusAfter({ start: at("2099-05-14 11:00") }), "scheduled");
});

test("a new time books again a visit that is still to happen, and only corrects one that is over", async () => {
    const desk = await openDesk("2027-05-13 09:45");
    const ana = await desk.addClient("Ana");
    for (const [status, wallClock, expected] of [
        ["cancelled", "2027-05-13 09:30", "scheduled"],
        ["no_show", "2027-05-12 09:30", "no_show"],
        ["completed", "2027-05-15 09:30", "scheduled"],
        ["completed", "2027-05-13 09:30", "completed"],
    ]) {
        const id = await desk.add(ana, "2027-05-10 09:00");
        await desk.book.write(setStatus, id, status);
        await desk.move(id, wallClock);
        assert.equal((await desk.visit(id)).status, expected, `${status} moved to ${wallClock}`);
        await desk.book.write(deleteAppointment, id);
    }
});
