import { setImmediate } from "node:timers/promises";
import { joinVault, resumeSync, syncVault } from "@/src/actions/sync";
import { UNLOCK_DELAY_MS } from "@/src/sync/sync-triggers";
import { PASSPHRASE } from "../support/test-device";
import {
	createSyncDevice,
	createSyncedPair,
	createSyncedProject,
	DIRECTORY,
	getSyncStatus,
	loadText,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { launchApp, restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

/** Unlocks the tablet after the phone has published the text "Changed". */
async function unlockOutdatedDevice() {
	const { phone, tablet } = await createSyncedPair();
	await replaceText(phone, "Changed");
	await syncInOrder(phone);
	await tablet.session.lockVault();
	tablet.device.syncProvider.interceptOperation.mockClear();
	return { ...tablet, vault: await tablet.session.unlockWithPassphrase(PASSPHRASE) };
}

function waitUntilSynced(app) {
	return waitUntil(() => getSyncStatus(app).state === "idle");
}

test.each([
	["unlocking", () => undefined],
	[
		"the end of a biometric prompt",
		({ isAppActive }) => {
			isAppActive.setValue(false);
			isAppActive.setValue(true);
		},
	],
])("%s starts no run before UNLOCK_DELAY_MS", async (_name, changeAppState) => {
	const { device } = await unlockOutdatedDevice();

	changeAppState(device);
	device.clock.advanceTime(UNLOCK_DELAY_MS - 1);

	await setImmediate();
	expect(device.syncProvider.interceptOperation).not.toHaveBeenCalled();
});

test.each([
	["the end of UNLOCK_DELAY_MS", ({ device }) => device.clock.advanceTime(UNLOCK_DELAY_MS)],
	["syncVault", ({ vault }) => syncVault(vault)],
	["resumeSync", ({ vault }) => resumeSync(vault, DIRECTORY)],
])("after an unlock, %s delivers another device's edit", async (_name, startRun) => {
	const app = await unlockOutdatedDevice();

	await startRun(app);

	await waitUntilSynced(app);
	expect(await loadText(app)).toBe("Changed");
});

test("the state is syncing until the delayed run has ended", async () => {
	const app = await unlockOutdatedDevice();

	expect(getSyncStatus(app).state).toBe("syncing");
});

test("an unlock without a connection gives the state offline without a delay", async () => {
	const { phone } = await createSyncedProject();
	phone.device.conditions.setActive("offline", true);

	const app = await restartAndUnlock(phone.device);

	await setImmediate();
	expect(getSyncStatus(app).state).toBe("offline");
});

test("a join syncs without a delay", async () => {
	const { disk, documentId } = await createSyncedProject();
	const { session } = await launchApp(createSyncDevice("iPad", disk));

	const vault = await joinVault(session, DIRECTORY, PASSPHRASE);

	await waitUntilSynced({ vault });
	expect(await loadText({ vault, documentId })).toBe("Base");
});
