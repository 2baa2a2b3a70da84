import { SAMPLE_PASSPHRASE } from "@/dev/sample/sample-passphrase";
import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
} from "@/e2e/support/app";
import { test } from "@/e2e/support/test";
import { captureScreen } from "./support/capture-screen";
import { pressAndCapture, pressButtons, waitAndCapture } from "./support/steps";

const PROJECT_NAME = "Harlow v. Ostrava";

function waitForStatus(page, name) {
	return page.getByRole("heading", { name }).waitFor();
}

async function chooseDirectory(page, buttonName) {
	await pressButtons(page, buttonName, "Carrel");
	await getField(page, "Passphrase").fill(SAMPLE_PASSPHRASE);
}

/** Blocks each request for a blob until the returned function is called. */
async function blockBlobRequests(page) {
	let releaseRequests = () => undefined;
	const release = new Promise((resolve) => {
		releaseRequests = () => void resolve(undefined);
	});
	await page.route(/\.blob$/, (route) => release.then(() => route.fallback()));
	return releaseRequests;
}

/** Adds the first half of a pack, as a storage provider leaves it during a download. */
function addTruncatedPack(syncStorage) {
	const path = JSON.parse(syncStorage("GET", "/sync-storage/")).find((path) =>
		/\.pack$/.test(path),
	);
	const bytes = syncStorage("GET", `/sync-storage/${path}`);
	const newPath = path.replace(/[^/]+$/, `${crypto.randomUUID()}.pack`);
	syncStorage("PUT", `/sync-storage/${newPath}`, bytes.subarray(0, bytes.length / 2));
}

async function typeOffline(page, text) {
	await toggleCondition(page, "Offline");
	await openProject(page, PROJECT_NAME);
	await getEditor(page).press("ControlOrMeta+End");
	await page.keyboard.insertText(text);
	await pressButtons(page, "Back");
}

test.beforeEach(async ({ page }) => {
	await openSampleVault(page);
	await openTab(page, "Settings");
	await pressButtons(page, /^Sync/);
});

test("the states of sync", async ({ page, syncStorage }) => {
	await captureScreen(page, "sync-off");
	await chooseDirectory(page, "Choose a folder");
	await captureScreen(page, "sync-passphrase");
	const releaseRequests = await blockBlobRequests(page);
	await pressButtons(page, "Start sync");
	await waitAndCapture(page, "Copying PDFs and recordings", "sync-progress");
	releaseRequests();
	await waitForStatus(page, "Up to date");
	await captureScreen(page, "sync-on");
	addTruncatedPack(syncStorage);
	await pressButtons(page, "Sync now");
	await waitForStatus(page, "Waiting for 1 file");
	await captureScreen(page, "sync-waiting");
	await toggleCondition(page, "Offline");
	await captureScreen(page, "sync-offline");
	await toggleCondition(page, "Sync access lost");
	await toggleCondition(page, "Offline");
	await waitForStatus(page, "Access lost");
	await captureScreen(page, "sync-access-lost");
	await page.getByRole("switch", { name: "Sync this vault" }).click();
	await captureScreen(page, "sync-turn-off");
});

test("a directory that holds another vault", async ({ page }) => {
	await pressButtons(page, "Preview panel", "Sync another vault", "Carrel");
	await page.getByText(/Done\.$/).waitFor();
	await pressButtons(page, "Preview panel", "Choose a folder", "Carrel");
	await getButton(page, "Merge").waitFor();
	await captureScreen(page, "sync-merge");
});

test("a second device and a conflict", async ({ page, secondPage }) => {
	await chooseDirectory(page, "Choose a folder");
	await pressButtons(page, "Start sync");
	await waitForStatus(page, "Up to date");
	await pressButtons(page, "Back");
	await openTab(page, "Projects");

	await secondPage.goto("/");
	await pressButtons(secondPage, "Fresh install");
	await pressAndCapture(secondPage, "I already have a vault", "sync-existing-vault");
	await chooseDirectory(secondPage, /^Join from a sync folder/);
	await captureScreen(secondPage, "sync-join");
	await pressButtons(secondPage, "Open vault");
	await secondPage.getByRole("button", { name: PROJECT_NAME }).waitFor();

	await typeOffline(page, " The objection was prompt.");
	await typeOffline(secondPage, " No extension was agreed.");
	await toggleCondition(page, "Offline");
	await openTab(page, "Settings");
	await pressButtons(page, /^Sync/);
	await waitForStatus(page, "Up to date");
	await toggleCondition(secondPage, "Offline");
	await openProject(secondPage, PROJECT_NAME);
	await getButton(secondPage, "View it").waitFor();
	await captureScreen(secondPage, "sync-conflict");
});
