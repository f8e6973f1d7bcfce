import { asEntered } from "../../core/payments.js";
import { USUAL_HOLDING } from "../holdings.js";
import { IN_LIST } from "../sql.js";

/** SQL for the credit of the client `c`. */
export const CREDIT = "coalesce((SELECT cents FROM clientCredit WHERE clientId = c.id), 0)";

/** For `json_set`: what the appointment `a` holds, and the payments that its present client made for it. */
export const MONEY_OF_VISIT = `
    '$.heldCents', coalesce((SELECT heldCents FROM holding WHERE appointmentId = a.id), ${USUAL_HOLDING}),
    '$.fromCreditCents', coalesce((SELECT fromCreditCents FROM holding WHERE appointmentId = a.id), 0),
    '$.payments', json((
        SELECT json_group_array(json(p.data)) FROM payment p WHERE p.clientId = a.clientId AND p.appointmentId = a.id))`;

/** The payments that these records belong to, each whole, as she entered it. */
export const paymentsAsEntered = async (sql, ids) =>
    ids.length === 0
        ? []
        : asEntered(
              await sql.records(
                  `SELECT DISTINCT part.data FROM payment p CROSS JOIN payment part ON part.paidAt = p.paidAt
                  WHERE p.id ${IN_LIST} AND (part.id = p.id OR part.data ->> 'groupId' = p.data ->> 'groupId')`,
                  ids,
              ),
          );
