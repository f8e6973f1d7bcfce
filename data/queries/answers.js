/** SQL for `standingAnswer` of the appointment `a`, as JSON. */
export const ANSWER = `json((
    SELECT v.data FROM visitAnswer v INDEXED BY answerByVisit
    WHERE v.appointmentId = a.id AND v.clientId = a.clientId AND v.start = a.start
    ORDER BY v.data ->> 'answeredAt' DESC, v.id DESC LIMIT 1))`;
