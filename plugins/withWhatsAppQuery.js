const { withAndroidManifest } = require("expo/config-plugins");

const viewing = (scheme) => ({
    action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
    data: [{ $: { "android:scheme": scheme } }],
});

/** Lets Android 11 and later answer `canOpenURL`. By scheme, not by package, so WhatsApp Business counts too. */
module.exports = (config) =>
    withAndroidManifest(config, (android) => {
        const { manifest } = android.modResults;
        manifest.queries ??= [];
        if (!JSON.stringify(manifest.queries).includes('"whatsapp"'))
            manifest.queries.push({ intent: config.ios.infoPlist.LSApplicationQueriesSchemes.map(viewing) });
        return android;
    });
