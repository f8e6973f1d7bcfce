import assert from "node:assert/strict";
import { after, test } from "node:test";
import { COMMON_SERVICES } from "../../core/commonServices.js";
import { hoursForm, hoursValues } from "../../core/forms/business.js";
import { openBusiness, removeService } from "../../data/edits/setup.js";
import { contentsOf } from "../support/phone.js";
import { aBusiness } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

test("two phones that tick the same service make one, and a suggestion never beats her choice", async () => {
    const [first, second, syncBoth] = await twoPhones(server, await server.signUp());
    const [manicure, pedicure] = COMMON_SERVICES;
    const open = (phone, services) =>
        phone.write(openBusiness, { ...aBusiness(), ...hoursForm.parse(hoursValues([])), services });
    await open(first, [{ id: manicure.id, priceCents: 5000 }, pedicure]);
    await first.write(removeService, pedicure.id);
    await open(second, [manicure, pedicure]);
    await syncBoth();
    for (const phone of [first, second])
        assert.deepEqual(
            (await contentsOf(phone)).service.map(({ name, priceCents, active }) => [
                name,
                priceCents,
                active,
            ]),
            [
                ["Manicure", 5000, true],
                ["Pedicure", 4000, false],
            ],
        );
});
