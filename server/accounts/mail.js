import { isIP } from "node:net";
import { createTransport } from "nodemailer";
import { SetupError } from "../settings.js";
import { CODE_MINUTES } from "./reset.js";

/** A function that mails a reset code, or null when the server has no SMTP_URL. */
export function resetMailer({ SMTP_URL, MAIL_FROM }) {
    if (!SMTP_URL) return null;
    if (!URL.canParse(SMTP_URL))
        throw new SetupError("SMTP_URL must be a valid URL; percent-encode its password.");
    const transport = createTransport(SMTP_URL);
    const { username, hostname } = new URL(SMTP_URL);
    const user = decodeURIComponent(username);
    const from = MAIL_FROM ?? {
        name: "Hora Marcada",
        address: user.includes("@") ? user : `nao-responda@${isIP(hostname) ? "localhost" : hostname}`,
    };
    return (to, code) =>
        transport.sendMail({
            from,
            to,
            subject: "Seu código para redefinir a senha",
            text: `Digite este código no aplicativo Hora Marcada:\n\n${code}\n\nEle vale por ${CODE_MINUTES} minutos. Se você não o pediu, ignore este e-mail: sua senha continua a mesma.`,
        });
}
