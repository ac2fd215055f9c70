/** Chooses JPEGs from the library on the Scan screen. */
export async function upload({ page, tap }, ...images) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap("Choose from library")]);
    await chooser.setFiles(images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })));
}

export const fieldOf = ({ page }, name) => page.getByRole("textbox", { name, exact: true });

export async function pasteSlip(phone, text) {
    await phone.tap(/Paste text/);
    await fieldOf(phone, "The slip's text").fill(text);
    await phone.tap("Read slip");
}

/** Saves the slip in the editor, and gives its id once it has opened. */
export async function saveSlip({ page, tap }) {
    const address = /\/([\da-f-]{36})$/;
    await tap("Save slip");
    await page.waitForURL(address);
    return address.exec(page.url())[1];
}
