import { getButton, getField, openTab } from "./app";

/** Starts and ends on the Projects tab. `fields` maps each field's label to its value. */
export async function setUpProvider(page, providerName, fields: Record<string, string>) {
	await openTab(page, "Settings");
	await page.getByRole("switch", { name: "Allow cloud" }).click();
	await page.getByRole("button", { name: "Cloud keys" }).click();
	await page.getByRole("button", { name: providerName }).click();
	for (const [label, value] of Object.entries(fields)) await getField(page, label).fill(value);
	await getButton(page, "Test and save").click();
	await page.getByRole("radio").first().click();
	await page.getByRole("switch", { name: "Use for cloud runs", checked: true }).waitFor();
	await getButton(page, "Back").click();
	await page.getByRole("button", { name: "In use" }).waitFor();
	await getButton(page, "Back").click();
	await openTab(page, "Projects");
}

export async function startAiAction(page, title) {
	await getButton(page, "AI").click();
	await page.getByRole("dialog").getByRole("button", { name: title }).click();
}

export async function openDataFlow(page) {
	await getButton(page, "More").click();
	await getButton(page.getByRole("dialog"), "Data flow").click();
}
