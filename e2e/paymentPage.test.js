import assert from "node:assert/strict";
import { test } from "node:test";
import { buildPixCode } from "../core/pixCode.js";
import { startWorld } from "./support/world.js";

const { visitor } = await startWorld();

test("the payment page shows and copies the code alone when the chat stuck something to the link", async (t) => {
    const code = buildPixCode({ key: "a@example.com", name: "Bela", city: "Recife", amountCents: 8000 });
    const client = await visitor(t, `/pix#${encodeURIComponent(code)}).💅`);
    await client.sees("R$ 80,00");
    await client.tap("Copiar código");
    await client.sees("Código copiado!");
    assert.equal(await client.page.evaluate(() => navigator.clipboard.readText()), code);
});
