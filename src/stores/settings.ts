import { v4 as createId, NIL as NIL_ID } from "uuid";
import { type Change, insertRecord, updateRecord } from "./changes";
import type { RecordStore } from "./record-store";
import { type Settings, settingsSchema } from "./schemas/settings";
import { ROOT_ID } from "./tables";

/** Applies while no settings record is readable. It permits no network use. */
const RESTRICTIVE_SETTINGS = settingsSchema.parse({ id: NIL_ID, keepResearchLocal: true });

/** Loads the settings record, and creates it in a new vault or beside an unreadable one. */
export async function initializeSettings(store: RecordStore): Promise<void> {
	const { records, unreadableCount } = await store.loadRecords("settings", ROOT_ID);
	if (records.length > 0) return;
	const overrides = unreadableCount > 0 ? RESTRICTIVE_SETTINGS : {};
	const settings = settingsSchema.parse({ ...overrides, id: createId() });
	// A full disk must not block unlocking.
	await store.commitChangesWithRetry([insertRecord("settings", settings)]);
}

export function getSettings(store: RecordStore): Settings {
	return store.getRecords("settings", ROOT_ID)[0] ?? RESTRICTIVE_SETTINGS;
}

export function createSettingsChange(store: RecordStore, patch: Partial<Settings>): Change {
	return updateRecord("settings", getSettings(store).id, patch);
}
