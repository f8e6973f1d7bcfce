// The parts of a record that are also columns of its row, so that an index can find it.
import { referenceOf } from "../../core/linkTokens.js";
import { toMs } from "../../core/time.js";
import { holdsTime } from "../../core/visits.js";

const EMPTY = {
    busy_from: null,
    busy_until: null,
    released_by: null,
    client_id: null,
    visit_id: null,
    cents: null,
    reference: null,
};

export const INDEXED_COLUMNS = Object.keys(EMPTY);

/** The time that a record keeps off the booking page. */
const busy = ({ start, end }) => ({ busy_from: toMs(start), busy_until: end ? toMs(end) : toMs(start) + 1 });

/** The `cents` of a visit and its payments add up to zero when it neither gives nor takes credit. */
const COLUMNS = {
    appointment: (visit) => ({
        ...(holdsTime(visit) && busy(visit)),
        client_id: visit.clientId,
        visit_id: visit.id,
        cents: visit.status === "completed" ? -visit.priceCents : 0,
    }),
    payment: ({ clientId, appointmentId, cents }) => ({
        client_id: clientId,
        visit_id: appointmentId ?? "",
        cents,
    }),
    // An accepted request keeps its time until its appointment arrives.
    bookingRequest: (request) => ({
        ...(["pending", "accepted"].includes(request.status) && busy(request)),
        released_by: request.status === "accepted" ? (request.appointmentId ?? null) : null,
    }),
    timeBlock: busy,
    client: ({ id }) => ({ reference: referenceOf(id) }),
    visitAnswer: ({ clientId, appointmentId }) => ({ client_id: clientId, visit_id: appointmentId }),
};

export const columnsOf = ({ type, id, deleted, data }) => ({
    ...EMPTY,
    ...(!deleted && COLUMNS[type]?.({ ...data, id })),
});
