import { base64 } from "@scure/base";
import { z } from "zod";
import { AppError } from "@/src/services/app-error";
import type { Database, SqlStatement } from "@/src/services/database";
import { parseJson } from "@/src/services/json";

const bytesCodec = z.codec(z.base64(), z.custom<Uint8Array>(), {
	decode: (text) => base64.decode(text),
	encode: (bytes) => base64.encode(bytes),
});

const vaultHeaderSchema = z.object({
	deviceId: z.uuid(),
	kdfSalt: bytesCodec,
	kdfIterations: z.number().int().positive(),
	wrappedDataKey: bytesCodec,
	/** One zero byte encrypted with the data key. It verifies a key read from the keychain. */
	keyVerifier: bytesCodec,
	biometricsEnabled: z.boolean(),
});

/** What unlocking needs. It is stored unencrypted and holds none of the user's text. */
export type VaultHeader = z.infer<typeof vaultHeaderSchema>;

export async function readVaultHeader(database: Database): Promise<VaultHeader> {
	const [row] = await database.queryRows<{ json: string }>("SELECT json FROM vault_header");
	const header = row && parseJson(vaultHeaderSchema, row.json);
	if (!header) throw new AppError("vaultHeaderUnreadable", "vault_header is missing or malformed");
	return header;
}

export function createHeaderStatement(header: VaultHeader): SqlStatement {
	return {
		sql: "INSERT INTO vault_header (id, json) VALUES (1, ?)",
		params: [JSON.stringify(vaultHeaderSchema.encode(header))],
	};
}

/** Merges `patch` in one statement, so that a concurrent update cannot restore an old wrapped key. */
export function createHeaderPatchStatement(patch: Partial<VaultHeader>): SqlStatement {
	return {
		sql: "UPDATE vault_header SET json = json_patch(json, ?)",
		params: [JSON.stringify(vaultHeaderSchema.partial().encode(patch))],
	};
}

export function updateVaultHeader(database: Database, patch: Partial<VaultHeader>): Promise<void> {
	return database.runTransaction([createHeaderPatchStatement(patch)]);
}
