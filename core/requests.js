import { toIso } from "./time.js";

export const REQUEST_LABELS = {
    pending: "Pendente",
    accepted: "Aceito",
    rejected: "Recusado",
    expired: "Expirado",
};

/** Expiry is never stored: a pending request expires when its start passes. */
export const requestStatus = (request, now) =>
    request.status === "pending" && request.start <= toIso(now) ? "expired" : request.status;
