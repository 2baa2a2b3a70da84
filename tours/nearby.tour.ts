import { getField, openSampleVault, openTab } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons } from "./support/steps";

async function readSampleHostCode(page) {
	await pressButtons(page, "Preview panel", "Show the nearby device’s code");
	const [code] = (await page.getByText("shows the code").innerText()).match(/\w{4}(-\w{4}){3}/);
	await pressButtons(page, "Preview panel");
	return code;
}

test("pairing and sharing", async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");
	await pressAndCapture(page, /^Nearby devices/, "nearby-empty");
	await pressAndCapture(page, "Pair a device", "nearby-pairing");
	await getField(page, "Pairing code").fill(await readSampleHostCode(page));
	await pressButtons(page, "Pair");
	await page.getByText("Reachable", { exact: true }).waitFor();
	await captureScreen(page, "nearby-paired");
	await page.getByRole("switch", { name: "Share this device’s model" }).click();
	await pressAndCapture(page, /^Show a pairing code/, "nearby-code");
});
