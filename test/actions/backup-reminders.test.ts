import { millisecondsInDay } from "date-fns/constants";
import { checkPracticeDue, isBackupDue, practisePassphrase } from "@/src/actions/backup-reminders";
import { updateSettings } from "@/src/actions/settings";
import { setBiometricUnlock } from "@/src/actions/vault";
import { getSettings } from "@/src/stores/settings";
import { createTestVault } from "../support/test-vault";

function toTime(ageInDays) {
	return ageInDays === undefined ? undefined : -ageInDays * millisecondsInDay;
}

test.each([
	[{ projectAges: [] }, false],
	[{ projectAges: [6.9] }, false],
	[{ projectAges: [7, 1] }, true],
	[{ backupAge: 6.9 }, false],
	[{ backupAge: 7 }, true],
	[{ backupAge: -365 }, true],
	[{ state: "idle", syncAge: 0 }, false],
	[{ state: "accessLost", syncAge: 7 }, true],
	[{ state: "syncing" }, false],
])("isBackupDue for the ages in days %j is %s", (options, expected) => {
	const { projectAges = [30], backupAge, syncAge, state = "off" } = options;
	const projects = projectAges.map((age) => ({ createdAt: toTime(age) }));
	const settings = { lastBackupTime: toTime(backupAge) ?? null };

	expect(isBackupDue(projects, settings, { state, lastSyncTime: toTime(syncAge) }, 0)).toBe(
		expected,
	);
});

test.each([
	[true, 13.9, false],
	[true, 14, true],
	[false, 14, false],
])("with biometrics %s, checkPracticeDue after %d days is %s", async (isOn, dayCount, expected) => {
	const { device, vault } = await createTestVault();
	await setBiometricUnlock(vault, isOn);
	await updateSettings(vault, {
		practiceIntervalStartTime: device.clock.getTime() + toTime(dayCount),
	});

	expect(await checkPracticeDue(vault)).toBe(expected);
});

test("the first check with biometrics on starts the practice interval", async () => {
	const { device, vault } = await createTestVault();
	await setBiometricUnlock(vault, true);

	await checkPracticeDue(vault);

	expect(getSettings(vault.store).practiceIntervalStartTime).toBe(device.clock.getTime());
});

test("a wrong passphrase in practice counts towards the lockout", async () => {
	const { vault } = await createTestVault();

	await expect(practisePassphrase(vault, "not the passphrase")).rejects.toMatchObject({
		params: { remainingAttemptCount: 4 },
	});
});
