import { v4 as createId } from "uuid";
import { clearKeychain } from "@/src/services/keychain";
import type { Services } from "@/src/services/services";
import { createVaultTables } from "@/src/stores/database-schema";
import { RecordCipher } from "@/src/stores/record-cipher";
import { createRevision } from "@/src/stores/revision";
import { createRecordStatement } from "@/src/stores/row-statements";
import { type Settings, settingsSchema } from "@/src/stores/schemas/settings";
import { createConfigStatement, type SyncConfig } from "@/src/sync/sync-config";
import { generateDataKey } from "@/src/vault/data-key";

export interface InitialConfig {
	readonly settings?: Partial<Settings>;
	readonly syncConfig?: SyncConfig;
}

/**
 * Stores a new vault and returns its data key. It uses one transaction, so that an interrupted join
 * or restore cannot leave an empty vault with no sign of what was to fill it.
 */
export async function createStorage(
	{ clock, cryptography, database, keychain }: Services,
	passphrase: string,
	{ settings, syncConfig }: InitialConfig,
): Promise<Uint8Array> {
	const { dataKey, header } = await generateDataKey(cryptography, passphrase);
	const cipher = new RecordCipher(cryptography, dataKey);
	const statements = [
		await createRecordStatement(cipher, {
			table: "settings",
			record: settingsSchema.parse({ ...settings, id: createId() }),
			revision: createRevision(undefined, header.deviceId, clock.getTime()),
			sortOrder: 1,
		}),
	];
	if (syncConfig) statements.push(await createConfigStatement(cipher, syncConfig));
	await createVaultTables(database, header, statements);
	// An iOS keychain item survives reinstalling the app.
	await clearKeychain(keychain);
	return dataKey;
}
