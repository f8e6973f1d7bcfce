let sentry = null;

const scrubbedFrame = ({ filename, function: name, lineno, colno }) => ({
    filename: filename?.replace(/^.*\/|[?#].*$/g, ""),
    function: name,
    lineno,
    colno,
});

/** Keeps an error's type, stack and HTTP status. Messages, breadcrumbs, URLs and bodies may name a client. */
function scrubbed({ event_id, timestamp, platform, level, release, tags, exception }) {
    const values = (exception?.values ?? []).map(({ type, stacktrace }) => ({
        type,
        stacktrace: { frames: (stacktrace?.frames ?? []).filter((frame) => frame.lineno).map(scrubbedFrame) },
    }));
    return {
        event_id,
        timestamp,
        platform,
        level,
        release,
        tags: { status: tags?.status },
        exception: { values },
    };
}

export function startCrashReports() {
    // Without a DSN the bundler drops this block, and the SDK with it.
    if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
        if (sentry) return;
        sentry = require("@sentry/react-native");
        sentry.init({
            dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
            // The native SDKs send their reports without passing through beforeSend.
            enableNative: false,
            enableAutoSessionTracking: false,
            sendClientReports: false,
            maxBreadcrumbs: 0,
            beforeSend: scrubbed,
        });
    }
}

export function reportFailure(error) {
    sentry?.captureException(error, { tags: { status: error.status } });
}
