import assert from "node:assert/strict";
import { eventually } from "../../tests/support/eventually.js";
import { PASSWORD } from "../../tests/support/server.js";
import { PHONE } from "./browser.js";
import { fingerOn, spotOf } from "./finger.js";

const exactly = (name) => (typeof name === "string" ? { name, exact: true } : { name });

/** What a person does with a page, by the names that she sees or hears. `taps` counts her taps. */
export function actionsOn(page) {
    const find = (role, name) => page.getByRole(role, exactly(name));
    const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
    const text = (words) =>
        page.getByText(words, { exact: typeof words === "string" }).filter({ visible: true });
    const locate = (target, role) =>
        typeof target === "string" || target instanceof RegExp ? find(role, target) : target;
    const finger = fingerOn(page);
    const user = {
        page,
        taps: 0,
        find,
        field,
        text,
        /** A button's name, another role's name, or a locator. */
        async tap(target, role = "button") {
            user.taps++;
            await finger.tap(locate(target, role));
        },
        spotOf: (target, role = "button") => spotOf(locate(target, role)),
        /** Two taps on a target or an `{ x, y }`, `gapMs` apart, whatever is there by then. */
        doubleTap: (target, gapMs, role = "button") => finger.tapInTurn([locate(target, role)], gapMs, 2),
        /** Taps each locator where it is now, `gapMs` apart. */
        quickTaps: (locators, gapMs) => finger.tapInTurn(locators, gapMs),
        tab: (name) => user.tap(new RegExp(`^${name}`), "tab"),
        async fill(values) {
            for (const [label, value] of Object.entries(values)) await field(label).fill(value);
        },
        sees: (words) => text(words).first().waitFor(),
        seesNo: (words) => text(words).first().waitFor({ state: "hidden" }),
        /** Scrolls a list down until it draws this button, and returns it. */
        async scrollTo(name) {
            await eventually(async () => {
                if (await find("button", name).count()) return;
                const { width, height } = page.viewportSize();
                await page.mouse.move(width / 2, height / 2);
                await page.mouse.wheel(0, height / 4);
                assert.fail(`no button ${name}`);
            });
            return find("button", name);
        },
        async menu(entry) {
            await user.tap("Menu");
            await user.tap(new RegExp(`^${entry}`));
        },
        /** A phone that has never had an account opens on creating one. */
        async goToSignIn() {
            await field("Senha").waitFor();
            if (await find("button", "Já tenho conta").isVisible()) await user.tap("Já tenho conta");
        },
        async signIn({ email, password = PASSWORD }) {
            await user.goToSignIn();
            await user.fill({ "E-mail": email, Senha: password });
            await user.tap("Entrar");
            await find("button", "Menu").waitFor({ timeout: 300_000 });
        },
    };
    return user;
}

/** A new phone-sized browser for test `t`. It catches WhatsApp links in `chats`, and fails the test on a page error. */
export async function newUser(t, browser, options) {
    const context = await browser.newContext({ ...PHONE, ...options });
    context.setDefaultTimeout(20_000);
    const chats = [];
    await context.route(/^https:\/\/(api\.whatsapp\.com|wa\.me)\//, (route) => {
        chats.push(Object.fromEntries(new URL(route.request().url()).searchParams));
        return route.fulfill({ contentType: "text/html", body: "<title>WhatsApp</title>" });
    });
    const page = await context.newPage();
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack));
    t.after(async () => {
        await context.close();
        assert.deepEqual(errors, []);
    });

    const user = Object.assign(actionsOn(page), { context, chats });
    /** Taps, comes back from WhatsApp, and returns the chat's `{ phone, text }`. */
    user.send = async (target) => {
        const [tab] = await Promise.all([context.waitForEvent("page"), user.tap(target)]);
        await tab.waitForURL(/whatsapp/);
        await tab.close();
        return chats.at(-1);
    };
    return user;
}
