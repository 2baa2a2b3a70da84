import { dirname, join } from "node:path";

const BLANK_PAGE_PATH = "/blank.html";

/** Defines the global `idbKeyval`, the library that stores the fake device's disk. */
const DISK_SCRIPT_PATH = join(dirname(require.resolve("idb-keyval")), "umd.js");

export interface PreviewStorage {
	readonly settings: Record<string, string>;
	/** The fake device's disk. */
	readonly files: [path: string, bytes: Uint8Array][];
}

/** Stops the app and deletes everything that it stored. */
export async function resetPage(page) {
	await page.goto(BLANK_PAGE_PATH);
	await writeStorage(page, { settings: {}, files: [] });
}

export async function readStorage(page): Promise<PreviewStorage> {
	await page.addScriptTag({ path: DISK_SCRIPT_PATH });
	return page.evaluate(async () => ({
		settings: { ...localStorage },
		files: await idbKeyval.entries(),
	}));
}

/** Stops the app and replaces its storage. */
export async function writeStorage(page, storage: PreviewStorage) {
	if (!page.url().endsWith(BLANK_PAGE_PATH)) await page.goto(BLANK_PAGE_PATH);
	await page.addScriptTag({ path: DISK_SCRIPT_PATH });
	await page.evaluate(async ({ settings, files }) => {
		localStorage.clear();
		Object.assign(localStorage, settings);
		await idbKeyval.clear();
		await idbKeyval.setMany(files);
	}, storage);
}
