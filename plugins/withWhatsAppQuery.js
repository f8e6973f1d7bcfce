const { withAndroidManifest } = require("expo/config-plugins");

const VIEW_WHATSAPP = {
    action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
    data: [{ $: { "android:scheme": "whatsapp" } }],
};

/** Lets Android 11 and later answer `canOpenURL`. By scheme, not by package, so WhatsApp Business counts too. */
module.exports = (config) =>
    withAndroidManifest(config, (android) => {
        const { manifest } = android.modResults;
        manifest.queries ??= [];
        if (!JSON.stringify(manifest.queries).includes('"whatsapp"'))
            manifest.queries.push({ intent: [VIEW_WHATSAPP] });
        return android;
    });
