import { randomUUID } from "node:crypto";
import { dayFromNow } from "../../tests/support/salon.js";
import { PASSWORD } from "../../tests/support/server.js";

const TOMORROW = new Date(dayFromNow(1)).toLocaleDateString("pt-BR", {
    timeZone: "UTC",
    weekday: "long",
    day: "2-digit",
    month: "2-digit",
});

/** "quinta, 07/01", worked out without the product's date code. */
export const tomorrowWords = TOMORROW.replace("-feira", "");

/** "amanhã, 07/01" */
export const tomorrowAsSaid = `amanhã, ${tomorrowWords.slice(-5)}`;

export const reminderText = (name, time = "14h", service = "Manicure") =>
    `Oi, ${name}! Tudo bem? Passando para lembrar do seu horário: ${tomorrowAsSaid}, às ${time} (${service}).\nPosso confirmar? Se precisar remarcar, é só me avisar 😊`;

export const showTomorrow = (her) => her.fill({ "Ir para a data": dayFromNow(1) });

export async function openTomorrows(her, title = /^14h · /) {
    await showTomorrow(her);
    await her.tap(title);
}

export async function signUpAndOnboard(her) {
    const email = `${randomUUID()}@example.com`;
    await her.fill({ "E-mail": email, Senha: PASSWORD });
    await her.tap("Criar conta");
    await her.fill({ "Nome do negócio": "Studio Bela", "Seu WhatsApp, com DDD": "11 91234-5678" });
    await her.tap("Horário de Brasília", "radio");
    await her.tap("Continuar");
    await her.sees("Seus horários");
    await her.tap("Continuar");
    await her.tap("Abrir minha agenda");
    await her.sees("Nenhum agendamento hoje");
    await her.find("button", "Marcar o primeiro horário").waitFor();
    return { email };
}

/** From an empty salon to Conceição, booked for tomorrow at 14:00 with a new service. */
export async function addAndBookConceicao(her) {
    await her.tab("Clientes");
    await her.tap("Adicionar cliente");
    await her.fill({ Nome: "Conceição D'Ávila", "Telefone (WhatsApp)": "(21) 9 8765-4321" });
    await her.tap("Salvar");
    await her.tap("Agendar");
    await her.tap("Novo serviço");
    await her.fill({ Nome: "Manicure", "Preço (R$)": "R$ 80" });
    await her.tap("Salvar");
    await her.fill({ Data: dayFromNow(1), Início: "14:00" });
    await her.sees("Termina às 15h (1h)");
    await her.tap("Salvar");
}

/** Cuts the network, and counts her taps from here. */
export async function goOffline(her) {
    await her.context.setOffline(true);
    her.taps = 0;
}
