import { ERROR_SOURCE } from "../core/errorSource.js";
import { issueWords } from "../core/records.js";
import { Refusal } from "../core/refusal.js";
import { noticePage } from "./links/neutral.js";
import { sendPage } from "./pages.js";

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

/** The options of a route that a person opens in a browser, and whose errors are therefore pages. */
export const AS_PAGE = { config: { isPage: true } };

export function answerError(error, request, reply) {
    const answer = (status, body) =>
        request.routeOptions.config?.isPage
            ? sendPage(reply, { status, html: noticePage(body.error) })
            : reply.code(status).send({ ...body, source: ERROR_SOURCE });
    if (error instanceof Refusal) return answer(error.status, { error: error.message, field: error.field });
    if (error.statusCode >= 400 && error.statusCode < 500)
        return answer(error.statusCode, { error: error.message });
    request.log.error({ route: request.routeOptions.url, failure: loggable(error) }, "request failed");
    return answer(500, { error: "O servidor falhou. Tente de novo em instantes." });
}
