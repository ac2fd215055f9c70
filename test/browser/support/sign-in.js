export async function requestSignInCode({ page, tap, see }, email) {
    await page.getByRole("textbox", { name: "E-mail" }).fill(email);
    await tap("I am 18 or older", "checkbox");
    await tap("Send me a code");
    await see("Check your e-mail");
    await page.locator('[aria-label="Code from the e-mail"]:focus').waitFor();
}
