import { del, get, keys, set } from "idb-keyval";
import { systemClock } from "@/src/services/clock";
import { createObservable } from "@/src/services/observable";
import { createConditions } from "../fakes/conditions";
import type { ChosenFile } from "../fakes/document-picker";
import type { FakeDevice } from "../fakes/fake-device";
import { createPhoneNode } from "../fakes/local-network";
import { browserShortcuts } from "./browser-shortcuts";
import { dialogBrowser } from "./dialog-browser";
import { downloadFile } from "./download-file";
import { IframeHost } from "./iframe-host";
import { printHtml } from "./print-html";
import { serverDisk } from "./server-disk";
import { showDialog } from "./show-dialog";

const CONDITIONS_KEY = "conditions";
const SYNC_DIRECTORY_NAMES = ["Carrel", "Chambers"];
const TOKEN_INTERVAL_MS = 20;

export function createBrowserDevice(): FakeDevice {
	const conditions = createConditions(JSON.parse(localStorage.getItem(CONDITIONS_KEY) ?? "[]"));
	conditions.activeNames.subscribe(() =>
		localStorage.setItem(CONDITIONS_KEY, JSON.stringify(conditions.activeNames.getValue())),
	);

	const isAppActive = createObservable(true);
	document.addEventListener("visibilitychange", () => isAppActive.setValue(!document.hidden));

	async function waitForToken(): Promise<void> {
		do {
			await new Promise((resolve) => setTimeout(resolve, TOKEN_INTERVAL_MS));
		} while (conditions.isActive("modelStall"));
	}

	return {
		browser: dialogBrowser,
		chooseFile: async () => (await showFileChooser({ multiple: false }))[0],
		chooseFiles: () => showFileChooser({ multiple: true }),
		clock: systemClock,
		conditions,
		disk: { listPaths: keys<string>, readFile: get, writeFile: set, deleteFile: del },
		isAppActive,
		networkNode: createPhoneNode(),
		keyboardShortcuts: browserShortcuts,
		pdfPrinter: { printHtml },
		receiveFile: downloadFile,
		syncProvider: { disk: serverDisk, chooseDirectory },
		systemUi: {
			copyText: (text) => navigator.clipboard.writeText(text),
			// Simulates a visit to the system settings in which the user grants the permission.
			openSettings: async () => conditions.setActive("permissionDenied", false),
			// A browser has neither haptics nor an app switcher.
			playHaptic: () => undefined,
			enableScreenPrivacy: async () => undefined,
		},
		waitForToken,
		WebViewHost: IframeHost,
	};
}

async function chooseDirectory(): Promise<string | undefined> {
	const label = await showDialog("A phone would now show its folder picker.", [
		...SYNC_DIRECTORY_NAMES,
		"Cancel",
	]);
	return SYNC_DIRECTORY_NAMES.find((name) => name === label);
}

async function showFileChooser({ multiple }: { multiple: boolean }): Promise<ChosenFile[]> {
	const input = Object.assign(document.createElement("input"), { type: "file", multiple });
	await new Promise((resolve) => {
		input.addEventListener("change", resolve);
		input.addEventListener("cancel", resolve);
		input.click();
	});
	return Promise.all(
		Array.from(input.files ?? [], async (file) => ({
			name: file.name,
			bytes: new Uint8Array(await file.arrayBuffer()),
		})),
	);
}
