// The phone's schema. A released step never changes: add one to the end, and `user_version` records it.
import { Refusal } from "../core/refusal.js";

/** A table of live records: the record's JSON, and as columns the fields that queries filter or sort by. */
function recordTable(type, fields = {}) {
    const columns = Object.entries(fields).map(
        ([name, affinity]) => `, "${name}" ${affinity} GENERATED ALWAYS AS (data ->> '${name}') STORED`,
    );
    return `CREATE TABLE ${type} (id TEXT PRIMARY KEY, data TEXT NOT NULL, searchKey TEXT ${columns.join("")});`;
}

/** Notes whose money must be worked out again whenever a row of `table` comes or goes. */
const markingMoneyStale = (table) => `
    CREATE TRIGGER ${table}Added AFTER INSERT ON ${table} BEGIN
        INSERT OR IGNORE INTO staleMoney VALUES (NEW.clientId);
    END;
    CREATE TRIGGER ${table}Removed AFTER DELETE ON ${table} BEGIN
        INSERT OR IGNORE INTO staleMoney VALUES (OLD.clientId);
    END;`;

const STEPS = [
    `
    CREATE TABLE syncState (
        ownerId TEXT,
        cursor INTEGER NOT NULL DEFAULT 0,
        syncCount INTEGER NOT NULL DEFAULT 0,
        clockOffset INTEGER NOT NULL DEFAULT 0,
        syncedAt TEXT
    );
    INSERT INTO syncState DEFAULT VALUES;

    CREATE TABLE ledger (
        type TEXT NOT NULL,
        id TEXT NOT NULL,
        updatedAt INTEGER NOT NULL,
        rev TEXT NOT NULL,
        rank INTEGER NOT NULL,
        deleted INTEGER NOT NULL,
        queued INTEGER NOT NULL,
        refusal TEXT,
        PRIMARY KEY (type, id)
    ) WITHOUT ROWID;
    CREATE INDEX ledgerQueued ON ledger (updatedAt) WHERE queued = 1;
    CREATE INDEX ledgerRefused ON ledger (updatedAt) WHERE refusal IS NOT NULL;

    ${recordTable("business")}
    ${recordTable("workingHours")}
    ${recordTable("messageTemplate")}
    ${recordTable("service")}
    ${recordTable("product")}
    ${recordTable("deviceToken")}

    ${recordTable("client", { phone: "TEXT", birthMonth: "INTEGER", birthDay: "INTEGER", deletedAt: "TEXT" })}
    CREATE INDEX clientByName ON client (searchKey) WHERE deletedAt IS NULL;
    CREATE INDEX clientByPhone ON client (phone) WHERE deletedAt IS NULL;
    CREATE INDEX clientByBirthday ON client (birthMonth, birthDay) WHERE deletedAt IS NULL;

    ${recordTable("appointment", { clientId: "TEXT", start: "TEXT", end: "TEXT", status: "TEXT", paymentStatus: "TEXT", priceCents: "INTEGER" })}
    CREATE INDEX appointmentByStart ON appointment (start);
    CREATE INDEX appointmentByClient ON appointment (clientId, start);
    CREATE INDEX appointmentOwing ON appointment (start)
        WHERE status = 'completed' AND paymentStatus = 'unpaid' AND priceCents > 0;
    CREATE INDEX appointmentEarned ON appointment (start, priceCents)
        WHERE status = 'completed' AND paymentStatus = 'paid';

    ${recordTable("bookingRequest", { start: "TEXT", createdAt: "TEXT" })}
    CREATE INDEX requestByStart ON bookingRequest (start);
    CREATE INDEX requestByCreation ON bookingRequest (createdAt);

    ${recordTable("messageLog", { clientId: "TEXT", sentAt: "TEXT" })}
    CREATE INDEX messageByClient ON messageLog (clientId, sentAt);
    CREATE TABLE messageSubject (
        subjectId TEXT NOT NULL,
        messageId TEXT NOT NULL,
        PRIMARY KEY (subjectId, messageId)
    ) WITHOUT ROWID;
    CREATE TRIGGER messageAdded AFTER INSERT ON messageLog BEGIN
        INSERT INTO messageSubject SELECT DISTINCT value ->> 'id', NEW.id FROM json_each(NEW.data, '$.about');
    END;
    CREATE TRIGGER messageRemoved AFTER DELETE ON messageLog BEGIN
        DELETE FROM messageSubject
        WHERE messageId = OLD.id AND subjectId IN (SELECT value ->> 'id' FROM json_each(OLD.data, '$.about'));
    END;

    ${recordTable("expense", { date: "TEXT", category: "TEXT", amountCents: "INTEGER" })}
    CREATE INDEX expenseByDate ON expense (date, amountCents);
    CREATE INDEX expenseByCategory ON expense (category);

    ${recordTable("stockMovement", { productId: "TEXT", createdAt: "TEXT", delta: "REAL" })}
    CREATE INDEX movementByProduct ON stockMovement (productId, createdAt, id, delta);
    CREATE TABLE lowStockAlert (productId TEXT PRIMARY KEY, sentAt TEXT NOT NULL);
    `,
    // Format 1 dropped the types that it didn't know, so the book is pulled again from the start.
    `
    UPDATE syncState SET cursor = 0;

    ALTER TABLE ledger DROP COLUMN rank;
    ALTER TABLE ledger ADD COLUMN changes TEXT;
    DROP INDEX ledgerQueued;
    CREATE INDEX ledgerQueued ON ledger (queued, updatedAt) WHERE queued > 0;

    CREATE TABLE parked (type TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (type, id));

    CREATE INDEX appointmentScheduled ON appointment (clientId, start) WHERE status = 'scheduled';
    CREATE INDEX appointmentOpen ON appointment ("end", priceCents) WHERE status = 'scheduled';

    ALTER TABLE messageSubject ADD COLUMN told TEXT;
    DELETE FROM messageSubject;
    INSERT OR IGNORE INTO messageSubject
    SELECT value ->> 'id', m.id, value ->> 'when' FROM messageLog m, json_each(m.data, '$.about');
    CREATE INDEX subjectByTold ON messageSubject (told) WHERE told IS NOT NULL;
    DROP TRIGGER messageAdded;
    CREATE TRIGGER messageAdded AFTER INSERT ON messageLog BEGIN
        INSERT OR IGNORE INTO messageSubject
        SELECT value ->> 'id', NEW.id, value ->> 'when' FROM json_each(NEW.data, '$.about');
    END;

    ALTER TABLE syncState ADD COLUMN linkSecret TEXT;
    ${recordTable("visitAnswer", { appointmentId: "TEXT", clientId: "TEXT", start: "TEXT" })}
    CREATE INDEX answerByVisit ON visitAnswer (appointmentId);
    CREATE INDEX answerByClient ON visitAnswer (clientId);
    CREATE INDEX answerByStart ON visitAnswer (start);
    CREATE INDEX messageCallBack ON messageLog (sentAt) WHERE data ->> 'kind' = 'call_back';

    ${recordTable("timeBlock", { start: "TEXT", end: "TEXT" })}
    CREATE INDEX blockByEnd ON timeBlock ("end");

    CREATE INDEX clientJoined ON client (id) WHERE data ->> 'joinedTo' IS NOT NULL;
    `,
    `
    ALTER TABLE syncState ADD COLUMN format INTEGER NOT NULL DEFAULT 2;
    CREATE INDEX ledgerStandIn ON ledger (rev) WHERE type = 'payment' AND updatedAt = 0;
    CREATE VIEW deletedAppointment AS SELECT id FROM ledger WHERE type = 'appointment' AND deleted;
    DROP INDEX appointmentOwing;
    DROP INDEX appointmentEarned;
    ALTER TABLE appointment DROP COLUMN paymentStatus;
    CREATE INDEX appointmentCompleted ON appointment (start, priceCents) WHERE status = 'completed';

    ${recordTable("payment", { clientId: "TEXT", appointmentId: "TEXT", cents: "INTEGER", method: "TEXT", paidAt: "TEXT" })}
    CREATE INDEX paymentByClient ON payment (clientId, appointmentId, cents);
    CREATE INDEX paymentByDate ON payment (paidAt);

    CREATE TABLE holding (
        appointmentId TEXT PRIMARY KEY,
        clientId TEXT NOT NULL,
        start TEXT NOT NULL,
        heldCents INTEGER NOT NULL,
        fromCreditCents INTEGER NOT NULL,
        owedCents INTEGER NOT NULL,
        keptCents INTEGER NOT NULL
    ) WITHOUT ROWID;
    CREATE INDEX holdingByClient ON holding (clientId);
    CREATE INDEX holdingOwed ON holding (start, owedCents) WHERE owedCents > 0;
    CREATE INDEX holdingKept ON holding (start, keptCents) WHERE keptCents > 0;
    CREATE TABLE clientCredit (clientId TEXT PRIMARY KEY, cents INTEGER NOT NULL) WITHOUT ROWID;
    CREATE TABLE staleMoney (clientId TEXT PRIMARY KEY) WITHOUT ROWID;
    INSERT INTO staleMoney SELECT DISTINCT clientId FROM appointment;
    ${markingMoneyStale("appointment")}
    ${markingMoneyStale("payment")}

    ALTER TABLE appointment ADD COLUMN seriesId TEXT GENERATED ALWAYS AS (data ->> 'seriesId');
    ALTER TABLE appointment ADD COLUMN seriesStart TEXT GENERATED ALWAYS AS (data ->> 'seriesStart');
    CREATE INDEX appointmentBySeries ON appointment (seriesId, seriesStart) WHERE seriesId IS NOT NULL;
    ${recordTable("visitSeries", { lastStart: "TEXT", isEnded: "INTEGER" })}

    ${recordTable("messageList", { endedAt: "TEXT", resumedOn: "TEXT" })}
    CREATE INDEX listByEnd ON messageList (endedAt, resumedOn);
    ${recordTable("timeWish", { clientId: "TEXT", date: "TEXT" })}
    CREATE INDEX wishByDate ON timeWish (date);

    ALTER TABLE messageLog ADD COLUMN kind TEXT GENERATED ALWAYS AS (data ->> 'kind');
    DROP INDEX messageCallBack;
    CREATE INDEX messageByKind ON messageLog (kind, sentAt);
    ALTER TABLE messageSubject ADD COLUMN kind TEXT;
    ALTER TABLE messageSubject ADD COLUMN clientId TEXT;
    UPDATE messageSubject SET (kind, clientId) = (SELECT kind, clientId FROM messageLog WHERE id = messageId);
    DROP INDEX subjectByTold;
    CREATE INDEX subjectByTold ON messageSubject (told, kind, clientId) WHERE told IS NOT NULL;
    DROP TRIGGER messageAdded;
    CREATE TRIGGER messageAdded AFTER INSERT ON messageLog BEGIN
        INSERT OR IGNORE INTO messageSubject
        SELECT value ->> 'id', NEW.id, value ->> 'when', NEW.kind, NEW.clientId FROM json_each(NEW.data, '$.about');
    END;
    `,
];

export async function migrate(database) {
    const [{ user_version: version }] = await database.getAllAsync("PRAGMA user_version", []);
    if (version > STEPS.length) {
        throw new Refusal(
            "Seus dados são de uma versão mais nova do aplicativo. Atualize-o para abri-los; nada foi alterado.",
        );
    }
    for (let done = version; done < STEPS.length; done++) {
        await database.withTransactionAsync(() =>
            database.execAsync(`${STEPS[done]} PRAGMA user_version = ${done + 1};`),
        );
    }
}
