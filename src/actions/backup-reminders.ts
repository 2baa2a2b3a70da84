import { millisecondsInDay } from "date-fns/constants";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { Project } from "@/src/stores/schemas/project";
import type { Settings } from "@/src/stores/schemas/settings";
import { getSettings } from "@/src/stores/settings";
import type { SyncStatus } from "@/src/sync/sync-status";
import { readVaultHeader } from "@/src/vault/vault-header";
import { updateSettings } from "./settings";

const BACKUP_INTERVAL_MS = 7 * millisecondsInDay;
const PRACTICE_INTERVAL_MS = 14 * millisecondsInDay;

/** True if a project has existed for seven days in which there was no sync and no backup. */
export function isBackupDue(
	projects: readonly Project[],
	{ lastBackupTime }: Settings,
	{ state, lastSyncTime }: SyncStatus,
	currentTime: number,
): boolean {
	const isRecent = (time: number | null | undefined): boolean =>
		typeof time === "number" && isWithinInterval(time, currentTime, BACKUP_INTERVAL_MS);
	if (state === "syncing" || isRecent(lastSyncTime) || isRecent(lastBackupTime)) return false;
	return projects.some(({ createdAt }) => !isRecent(createdAt));
}

/** True every two weeks while biometric unlock is on. The first such call starts the interval. */
export async function checkPracticeDue(vault: UnlockedVault): Promise<boolean> {
	const { clock, database } = vault.services;
	if (!(await readVaultHeader(database)).biometricsEnabled) return false;
	const startTime = getSettings(vault.store).practiceIntervalStartTime;
	if (startTime !== null)
		return !isWithinInterval(startTime, clock.getTime(), PRACTICE_INTERVAL_MS);
	await restartPracticeInterval(vault);
	return false;
}

/** A wrong `passphrase` counts towards the lockout, or practice would allow unlimited guesses. */
export async function practisePassphrase(
	{ lockout }: UnlockedVault,
	passphrase: string,
): Promise<void> {
	await lockout.verifyPassphrase(passphrase);
}

export function restartPracticeInterval(vault: UnlockedVault): Promise<void> {
	return updateSettings(vault, { practiceIntervalStartTime: vault.services.clock.getTime() });
}

/** Uses the absolute difference, so that a time from a clock set far ahead silences no reminder. */
function isWithinInterval(time: number, currentTime: number, intervalMs: number): boolean {
	return Math.abs(currentTime - time) < intervalMs;
}
