import { startAiAction } from "./support/ai";
import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
} from "./support/app";
import { expect, test } from "./support/test";

/** Starts and ends on the Projects tab. */
async function pairWithSampleHost(page) {
	const panel = page.getByTestId("preview-panel");
	await getButton(panel, "Preview panel").click();
	await getButton(panel, "Show the nearby device’s code").click();
	const [code] = (await panel.getByText("shows the code").innerText()).match(/\w{4}(-\w{4}){3}/);
	await getButton(panel, "Preview panel").click();

	await openTab(page, "Settings");
	await page.getByRole("button", { name: "Nearby devices" }).click();
	await getButton(page, "Pair a device").click();
	await getField(page, "Pairing code").fill(code.toLowerCase());
	await getButton(page, "Pair").click();
	await expect(page.getByText("Reachable", { exact: true })).toBeVisible();
	await getButton(page, "Back").click();
	await openTab(page, "Projects");
}

test("a socket that closes in mid-stream leaves a failed branch with its partial text and Retry", async ({
	page,
}) => {
	await openSampleVault(page);
	await pairWithSampleHost(page);
	await toggleCondition(page, "No model");
	await toggleCondition(page, "Nearby connection drops");
	await openProject(page, "Harlow v. Ostrava");
	await getEditor(page).fill("The deadline was clearly binding on both sides.");
	await startAiAction(page, "Pressure-test");

	await getButton(page, "Send").click();

	await expect(page.getByText("The connection dropped")).toBeVisible();
	await expect(page.getByText("Test “The deadline was")).toBeVisible();

	await toggleCondition(page, "Nearby connection drops");
	await getButton(page, "Retry").click();
	await getButton(page, "Adopt").click();
	await expect(getEditor(page)).toContainText("The deadline was binding on both sides.");
});
