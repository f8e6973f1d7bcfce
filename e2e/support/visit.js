/** Does one of a visit's rare actions. */
export async function fromMore(her, action) {
    await her.tap("Mais opções");
    await her.tap(her.find("dialog", "Mais opções").getByRole("button", { name: action, exact: true }));
}

/** Opens "Mensagem" and finds the one whose words match. */
export async function offered(her, name) {
    await her.tap("Mensagem");
    return her.find("dialog", /^Mensagem para/).getByRole("button", { name });
}
