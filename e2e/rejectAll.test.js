import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { tomorrowAt } from "../tests/support/salon.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

test("she rejects a flood of requests at once, and has nobody to answer", async (t) => {
    const { her, salon } = await owner(t, {});
    for (const time of ["09:00", "10:00", "11:00"]) await salon.ask({ start: tomorrowAt(time) });
    await her.page.reload();
    await her.tap("Pedidos, 3 pendentes");
    await her.find("button", "Recusar todos, sem responder").waitFor();
    await auditWidths(her, "requests-many");
    await her.tap("Recusar todos, sem responder");
    await her.sees("Recusar os 3 pedidos?");
    await her.tap("Recusar todos");
    await her.sees("Nenhum pedido pendente");
    await her.tap("Voltar");
    await her.tap("Mensagens", "tab");
    await eventually(async () =>
        assert.deepEqual(
            (await salon.stored("bookingRequest")).map(({ data }) => data.isReplySkipped),
            [true, true, true],
        ),
    );
});
