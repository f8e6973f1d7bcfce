import { issueWords } from "../core/records.js";
import { Refusal } from "../core/refusal.js";

/** The parsed input, or a 400 that names the first fault and its field. */
export function parseInput(schema, input) {
    const { data, error } = schema.safeParse(input);
    if (!error) return data;
    const [{ code, message, path }] = error.issues;
    throw new Refusal(code === "custom" ? message : issueWords(error), { field: path[0] });
}

/** An error's message may quote a query's values or an address, so only its kind and place are logged. */
export const loggable = (error) => ({
    type: error.name,
    code: error.code,
    frames: error.stack?.split("\n").filter((line) => /^ {4}at /.test(line)),
});

export function answerError(error, request, reply) {
    if (error instanceof Refusal)
        return reply.code(error.status).send({ error: error.message, field: error.field });
    if (error.statusCode >= 400 && error.statusCode < 500)
        return reply.code(error.statusCode).send({ error: error.message });
    request.log.error({ route: request.routeOptions.url, failure: loggable(error) }, "request failed");
    return reply.code(500).send({ error: "O servidor falhou. Tente de novo em instantes." });
}
