import assert from "node:assert/strict";
import { test } from "node:test";
import { confirmationDraft } from "../../core/messaging/drafts.js";
import { cancellationDraft } from "../../core/messaging/notices.js";
import { saveClient } from "../../data/edits/clients.js";
import { samplePhone } from "../../scripts/sampleBook.js";
import { openDesk } from "../support/desk.js";
import { chargeOf } from "../support/money.js";

test("a daughter's messages greet her mother, say whose visit it is, and follow her mother's number", async () => {
    const desk = await openDesk();
    const mother = await desk.addClient("Márcia Reis", samplePhone(1));
    const luana = await desk.addClient("Luana Reis", samplePhone(1), {
        messagesTo: mother,
        birthDay: 13,
        birthMonth: 5,
    });
    await desk.add(luana, "2027-03-01 10:00");
    assert.deepEqual(await desk.outline(), {});

    const id = await desk.add(luana, "2027-05-14 10:00");
    await desk.book.write(saveClient, { id: mother, phone: samplePhone(2) });
    const visit = await desk.visit(id);
    assert.equal(visit.client.phone, samplePhone(2));
    assert.match(desk.words(confirmationDraft(visit)), /^Oi, Márcia! .*\(Manicure de Luana\)\.\n[^\n]*$/);
    assert.match(desk.words(cancellationDraft(visit)), /\n\(Horário de Luana\)$/);
    assert.match(desk.words(await chargeOf(desk, id, 1000)), /\n\(Horário de Luana\)\n[^]*\n0002\S.*$/);

    await desk.book.write(saveClient, { id: luana, phone: samplePhone(3) });
    assert.match(desk.words(confirmationDraft(await desk.visit(id))), /^Oi, Luana! .*\(Manicure\)/);
});
