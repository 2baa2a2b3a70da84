import { SAMPLE_PASSPHRASE } from "@/dev/sample/sample-passphrase";
import { getButton, getField, openTab, toggleCondition } from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons, visitForm } from "./support/steps";

test("setup and empty tabs", async ({ page }) => {
	await page.goto("/");
	await pressButtons(page, "Fresh install");
	await getButton(page, "Create your vault").waitFor();
	await captureScreen(page, "vault-welcome");
	await pressAndCapture(page, "Create your vault", "vault-setup");
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
	await getField(page, "Type it again").fill("another phrase");
	await pressAndCapture(page, "Create vault", "vault-setup-mismatch");
	await getField(page, "Type it again").fill(SAMPLE_PASSPHRASE);
	await pressButtons(page, "Create vault");
	await getButton(page, "New project").waitFor();
	await captureScreen(page, "projects-empty");
	await openTab(page, "Research");
	await captureScreen(page, "research-no-project");
	await openTab(page, "Projects");
	await toggleCondition(page, "No biometrics");
	await pressAndCapture(page, "Lock now", "vault-unlock");
	await getField(page, "Passphrase").fill("another phrase");
	await pressButtons(page, "Unlock");
	await page.getByRole("alert").waitFor();
	await captureScreen(page, "vault-unlock-error");
	await visitForm(page, "Forgot your passphrase?", "vault-erase");
	for (const message of ["3 tries left", "2 tries left", "1 try left", "Too many wrong tries"]) {
		await getField(page, "Passphrase").fill("another phrase");
		await pressButtons(page, "Unlock");
		await page.getByText(message).waitFor();
	}
	await captureScreen(page, "vault-lockout");
});
