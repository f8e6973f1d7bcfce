/**
 * A PushGateway has `register(token)` and `onMessage(handler)`. This local one registers nothing remote;
 * `deliver` plays a push to its handlers. The app syncs on any push, so a vendor's gateway could replace it.
 */
function localPushGateway() {
    const handlers = new Set();
    return {
        async register() {},
        onMessage(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },
        deliver: (message) => Promise.all([...handlers].map((handler) => handler(message))),
    };
}

export const pushGateway = localPushGateway();
