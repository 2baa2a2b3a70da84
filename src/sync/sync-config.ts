import { z } from "zod";
import type { Database, SqlStatement } from "@/src/services/database";
import type { RecordCipher } from "@/src/stores/record-cipher";
import { idSchema, timestampSchema } from "@/src/stores/schemas/fields";
import { keyringSchema } from "./keyring";

const ADDRESS = { table: "sync_config", id: "1", part: "record" } as const;

const syncConfigSchema = z.object({
	/** Names the vault's subdirectory. */
	vaultId: idSchema,
	keyring: keyringSchema,
	/** It is `undefined` while sync is off. */
	directory: z.object({ id: z.string(), name: z.string() }).optional(),
	lastSyncTime: timestampSchema.optional(),
});

/** Exists from the first time that sync is turned on. */
export type SyncConfig = z.infer<typeof syncConfigSchema>;

/** Rejects with `recordUnreadable`. */
export async function readSyncConfig(
	database: Database,
	cipher: RecordCipher,
): Promise<SyncConfig | undefined> {
	const [row] = await database.queryRows<{ ciphertext: Uint8Array }>(
		"SELECT ciphertext FROM sync_config",
	);
	return row && cipher.decryptValue(ADDRESS, row.ciphertext, syncConfigSchema.parse);
}

export async function createConfigStatement(
	cipher: RecordCipher,
	config: SyncConfig,
): Promise<SqlStatement> {
	return {
		sql: "REPLACE INTO sync_config (id, ciphertext) VALUES (1, ?)",
		params: [await cipher.encryptValue(ADDRESS, config)],
	};
}
