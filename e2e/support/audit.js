import { mkdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import axe from "axe-core";
import { settled } from "./settled.js";

const FOLDER = fileURLToPath(new URL("../../.out/screens/", import.meta.url));

/** Runs in the page: visible text that runs off the side of the screen, and targets too small for a thumb. */
function layoutFaults() {
    const isShown = (element) =>
        element.checkVisibility() && !element.closest("[aria-hidden=true], [inert], .strip");
    const boxes = (selector) =>
        [...document.querySelectorAll(selector)]
            .filter(isShown)
            .map((element) => ({ element, box: element.getBoundingClientRect() }));
    const cutOff = boxes("[dir=auto], input, button").filter(
        ({ box }) => box.left < -1 || box.right > innerWidth + 1,
    );
    const small = boxes("button, [role=button], [role=tab], [role=radio], [role=checkbox]").filter(
        ({ box }) => Math.min(box.width, box.height) < 43.5,
    );
    const named =
        (fault) =>
        ({ element }) =>
            `${fault}: ${element.ariaLabel ?? element.textContent}`;
    return [...cutOff.map(named("cut off")), ...small.map(named("too small"))];
}

/** Saves a screenshot under .out/screens, and returns the screen's layout faults and serious axe findings. */
export async function audit(page, name) {
    await settled(page);
    mkdirSync(FOLDER, { recursive: true });
    await page.screenshot({ path: `${FOLDER}${name}.png` });
    if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
    const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
    const findings = serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    return [...findings, ...(await page.evaluate(layoutFaults))].map((fault) => `${name}: ${fault}`);
}
