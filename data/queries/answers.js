/** SQL for the answer to the appointment `a`, as JSON. */
export const ANSWER = "json((SELECT data FROM visitAnswer WHERE appointmentId = a.id))";
