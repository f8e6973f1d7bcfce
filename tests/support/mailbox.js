import { EventEmitter, once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. `next()` resolves to the next mail's recipient and reset code. */
export async function startMailbox() {
    const arrivals = new EventEmitter();
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ["STARTTLS"],
        disableReverseLookup: true,
        closeTimeout: 100,
        async onData(stream, { envelope }, done) {
            const code = (await text(stream)).match(/^(\d{8})\r?$/m)?.[1];
            arrivals.emit("mail", { to: envelope.rcptTo[0].address, code });
            done();
        },
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    return {
        url: `smtp://127.0.0.1:${server.server.address().port}`,
        next: async () => (await once(arrivals, "mail"))[0],
        stop: () => new Promise((resolve) => server.close(resolve)),
    };
}
