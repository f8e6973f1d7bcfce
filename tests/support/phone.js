// The app's real data layer on a real SQLite, without the screens.
import { randomUUID } from "node:crypto";
import { hoursForm, hoursValues } from "../../core/forms/business.js";
import { RECORD_SHAPES } from "../../core/records.js";
import { openBook } from "../../data/book.js";
import { saveAppointment } from "../../data/edits/appointments.js";
import { openBusiness, saveService } from "../../data/edits/setup.js";
import { aBusiness, at } from "./samples.js";
import { sqliteDatabase } from "./sqliteDatabase.js";

export const openPhone = ({ path, ownerId = "owner", now } = {}) =>
    openBook(sqliteDatabase(path), { ownerId, now, newId: randomUUID });

/** Onboards with one service, and returns its id. */
export async function onboard(book, business) {
    await book.write(openBusiness, { ...aBusiness(business), ...hoursForm.parse(hoursValues([])) });
    return book.write(saveService, { name: "Manicure", durationMin: 60, priceCents: 8000 });
}

/** Books the book's first service for a new client, unless `changes` say otherwise. Returns the appointment's id. */
export async function bookAt(book, wallClock, changes) {
    const service = await book.read((sql) => sql.record("SELECT data FROM service"));
    const appointment = {
        client: { name: "Ana Souza" },
        serviceIds: [service.id],
        priceCents: 8000,
        start: at(wallClock),
        ...changes,
    };
    return book.write(saveAppointment, appointment);
}

/** Every live record, by type. */
export const contentsOf = (book) =>
    book.read(async (sql) => {
        const contents = {};
        for (const type of Object.keys(RECORD_SHAPES))
            contents[type] = await sql.records(`SELECT data FROM ${type} ORDER BY id`);
        return contents;
    });
