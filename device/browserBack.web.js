// The browser's history holds one spare entry, at the same address, for Back to use up.
const isOnSpare = () => history.state?.isSpare === true;

function listen(handlers) {
    const listening = new AbortController();
    for (const [event, handler] of Object.entries(handlers))
        window.addEventListener(event, handler, { capture: true, signal: listening.signal });
    return () => listening.abort();
}

/** `goBack` returns whether the app had somewhere to go; if not, she leaves it. Returns a function that stops this. */
export function onBrowserBack(goBack) {
    // Browsers skip entries that were added without a gesture, so the spare is added in one and then stepped back onto.
    const addSpare = () => isOnSpare() || history.pushState({ isSpare: true }, "");
    const popstate = () => isOnSpare() || history.go(goBack() ? 1 : -1);
    return listen({ click: addSpare, keyup: addSpare, popstate });
}

/** Has the browser ask before the tab is closed or reloaded, until the returned function is called. */
export const askBeforeClosing = () => listen({ beforeunload: (event) => event.preventDefault() });
