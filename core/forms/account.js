import * as z from "zod";
import { LIMITS } from "../limits.js";
import { withoutInvisibles } from "../text.js";
import { filledIn, typed } from "./fields.js";

export const RESET_CODE_DIGITS = 8;
const [SHORTEST, LONGEST] = LIMITS.password;

const email = filledIn({ missing: "Digite o seu e-mail." }, (text, refuse) => {
    const address = withoutInvisibles(text).trim().toLowerCase();
    const isValid = address.length <= 254 && z.email().safeParse(address).success;
    return isValid ? address : refuse("E-mail inválido. Ele é parecido com nome@exemplo.com.");
});

const password = (shortest, tooShort) =>
    typed((text, refuse) => {
        if (text.length < shortest) return refuse(tooShort);
        return text.length > LONGEST ? refuse(`A senha vai até ${LONGEST} caracteres.`) : text;
    });
const newPassword = password(SHORTEST, `A senha precisa de pelo menos ${SHORTEST} caracteres.`);

const code = typed((text, refuse) => {
    const digits = text.replace(/\D/g, "");
    return digits.length === RESET_CODE_DIGITS
        ? digits
        : refuse(`O código tem ${RESET_CODE_DIGITS} números.`);
});

export const signInForm = z.object({ email, password: password(1, "Digite a sua senha.") });
export const signUpForm = z.object({ email, password: newPassword });
export const resetRequestForm = z.object({ email });
export const resetForm = z.object({ email, code, password: newPassword });
export const passwordChangeForm = z.object({
    currentPassword: password(1, "Digite a sua senha atual."),
    password: newPassword,
});
