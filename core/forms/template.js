import * as z from "zod";
import { templateProblem } from "../messaging/templateCheck.js";
import { typed } from "./fields.js";

const body = (kind) =>
    typed((text, refuse) => {
        const problem = templateProblem(kind, text);
        return problem ? refuse(problem) : text;
    });

/** One field for each kind of a template entry. */
export const templateForm = (kinds) => z.object(Object.fromEntries(kinds.map((kind) => [kind, body(kind)])));
