import helmet from "helmet";

const directives = {
    "script-src": ["'self'", "'wasm-unsafe-eval'"],
    "connect-src": ["'self'", "https://*.sentry.io"],
    "font-src": ["'self'"],
    "style-src": ["'self'", "'unsafe-inline'"],
    // A phone on the same Wi-Fi reaches a trial server over plain http.
    "upgrade-insecure-requests": null,
};

/** Helmet's headers, worked out once. Running it for each request makes the heap climb under load. */
export const SECURITY_HEADERS = {};

const collector = { setHeader: (name, value) => (SECURITY_HEADERS[name] = value), removeHeader() {} };
helmet({ contentSecurityPolicy: { directives } })({}, collector, () => {});
