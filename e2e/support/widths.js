import assert from "node:assert/strict";
import { audit } from "./audit.js";
import { PHONE } from "./browser.js";

/** Audits the screen on a small phone and on the usual one. */
export async function auditWidths({ page }, name) {
    await page.setViewportSize({ width: 320, height: 568 });
    const narrow = await audit(page, `${name}-320`);
    await page.setViewportSize(PHONE.viewport);
    assert.deepEqual([...narrow, ...(await audit(page, name))], []);
}
