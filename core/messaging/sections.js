// The sections of Para enviar, each described once, in their order on the screen.
// - `isDue`: its rows wait to be sent. She can skip them, or turn the section off.
// - `isCounted`: its rows are in the badge.
// - `isSoon`: all of it concerns today or tomorrow.
// - `isForSpareTime`: she is up to date even while it has rows.

export const SECTIONS = {
    notices: { title: "Avisos", isDue: true, isCounted: true },
    replies: { title: "Respostas", isDue: true, isCounted: true },
    reminders: { title: "Lembretes", isDue: true, isCounted: true, isSoon: true },
    birthdays: { title: "Aniversários", isDue: true, isCounted: true, isSoon: true },
    charges: { title: "Cobranças", isDue: true, isCounted: true },
    declined: { title: "Não vão poder", isCounted: true },
    thanks: { title: "Agradecimentos", isDue: true, isCounted: true },
    awaitingAnswer: { title: "Aguardando resposta" },
    awaitingPayment: { title: "Aguardando pagamento" },
    callBacks: { title: "Hora de voltar", isDue: true, isForSpareTime: true },
    skipped: { title: "Puladas" },
    done: { title: "Feitas hoje" },
};
