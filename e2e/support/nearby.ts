import { getButton, getField, openTab } from "./app";

export async function readSampleHostCode(page) {
	const panel = page.getByTestId("preview-panel");
	await getButton(panel, "Preview panel").click();
	await getButton(panel, "Show the nearby device’s code").click();
	const [code] = (await panel.getByText("shows the code").innerText()).match(/\w{4}(-\w{4}){3}/);
	await getButton(panel, "Preview panel").click();
	return code;
}

/** Starts and ends on the Projects tab. */
export async function pairWithSampleHost(page) {
	const code = await readSampleHostCode(page);
	await openTab(page, "Settings");
	await page.getByRole("button", { name: "Nearby devices" }).click();
	await getButton(page, "Pair a device").click();
	await getField(page, "Pairing code").fill(code.toLowerCase());
	await getButton(page, "Pair").click();
	await page.getByText("Reachable", { exact: true }).waitFor();
	await getButton(page, "Back").click();
	await openTab(page, "Projects");
}
