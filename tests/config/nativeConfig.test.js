import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { WHATSAPP_APPS } from "../../core/links.js";
import { EXPO, ROOT } from "../../scripts/checkout.js";

const introspected = execFileSync(process.execPath, [EXPO, "config", "--type", "introspect", "--json"], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});
const { ios, android } = JSON.parse(introspected)._internal.modResults;
const { manifest } = android.manifest;

test("both platforms declare WhatsApp's scheme, and Android names no package", () => {
    const schemes = ["whatsapp", ...Object.keys(WHATSAPP_APPS)];
    assert.deepEqual(ios.infoPlist.LSApplicationQueriesSchemes, schemes);
    const intents = manifest.queries.flatMap((query) => query.intent);
    const whatsapp = intents.filter(({ data }) => schemes.includes(data[0].$["android:scheme"]));
    assert.deepEqual(
        whatsapp.map(({ action }) => action[0].$["android:name"]),
        schemes.map(() => "android.intent.action.VIEW"),
    );
    assert.ok(manifest.queries.every((query) => !query.package));
});

test("contacts are only read, and the reason is given in Portuguese", () => {
    const permission = (name) =>
        manifest["uses-permission"].find(({ $ }) => $["android:name"] === `android.permission.${name}`).$;
    assert.deepEqual(
        [permission("READ_CONTACTS")["tools:node"], permission("WRITE_CONTACTS")["tools:node"]],
        [undefined, "remove"],
    );
    assert.match(ios.infoPlist.NSContactsUsageDescription, /contatos/);
});

test("iOS starts through a scene, which the iOS 27 SDK requires", () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    assert.ok(UISceneConfigurations.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName);
});

test("iOS doesn't ask for push", () => {
    assert.equal(ios.entitlements["aps-environment"], undefined);
});

test("both platforms stay light when the phone is dark", () => {
    const style = android.strings.resources.string.find(
        ({ $ }) => $.name === "expo_system_ui_user_interface_style",
    );
    assert.deepEqual([ios.infoPlist.UIUserInterfaceStyle, style?._], ["Light", "light"]);
});
