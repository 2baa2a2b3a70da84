import { z } from "zod";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { unwrapDataKey } from "@/src/vault/data-key";
import { createSecretSchema, isSameSecret } from "@/src/vault/passphrase";
import type { PassphraseLockout } from "@/src/vault/passphrase-lockout";
import { readVaultHeader } from "@/src/vault/vault-header";

export const MIN_ARCHIVE_PASSWORD_LENGTH = 10;

const MAX_COMPARISON_COUNT = 5;
const COMPARISON_WINDOW_MS = 60_000;

const passwordSchema = createSecretSchema(MIN_ARCHIVE_PASSWORD_LENGTH);

export const archivePasswordFormSchema = z
	.object({ password: passwordSchema, confirmation: z.string() })
	.refine(({ password, confirmation }) => isSameSecret(password, confirmation), {
		path: ["confirmation"],
		message: "The two passwords do not match.",
	});

/** The key is the session's lockout, so that locking and unlocking does not reset the limit. */
const recentComparisons = new WeakMap<PassphraseLockout, Set<symbol>>();

/**
 * A comparison reveals whether a guess is the passphrase, so it is refused during a lockout and is
 * limited to the lockout's rate. It has its own count, because a mismatch is the expected result.
 */
function reserveComparison({ lockout, services }: UnlockedVault): void {
	const comparisons = recentComparisons.get(lockout) ?? new Set<symbol>();
	if (lockout.remainingSeconds.getValue() > 0 || comparisons.size >= MAX_COMPARISON_COUNT)
		throw new AppError("archiveRateLimited", "passphrase comparisons are rate-limited");
	const comparison = Symbol();
	recentComparisons.set(lockout, comparisons.add(comparison));
	services.clock.startTimer(() => comparisons.delete(comparison), COMPARISON_WINDOW_MS);
}

/** Rejects with `passwordIsPassphrase` or `archiveRateLimited`. */
export async function assertArchivePassword(vault: UnlockedVault, password: string): Promise<void> {
	const { cryptography, database } = vault.services;
	passwordSchema.parse(password);
	reserveComparison(vault);
	try {
		const dataKey = await unwrapDataKey(cryptography, await readVaultHeader(database), password);
		dataKey.fill(0);
	} catch (error) {
		if (hasErrorCode(error, "decryptionFailed")) return;
		throw error;
	}
	throw new AppError("passwordIsPassphrase", "password unwraps the vault's data key");
}
