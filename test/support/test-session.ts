import { setBiometricUnlock } from "@/src/actions/vault";
import { createTestVault } from "./test-vault";
import { waitUntil } from "./wait-until";

export function getStatus(session) {
	return session.state.getValue().status;
}

export function waitUntilLocked(session) {
	return waitUntil(() => getStatus(session) === "locked");
}

export async function createLockedVault({ hasBiometricUnlock = false } = {}) {
	const app = await createTestVault();
	if (hasBiometricUnlock) await setBiometricUnlock(app.vault, true);
	await app.session.lockVault();
	return app;
}

/** Returns the error of each attempt. */
export async function failUnlock(session, attemptCount) {
	const errors = [];
	while (errors.length < attemptCount) {
		errors.push(await session.unlockWithPassphrase("wrong").catch((error) => error));
	}
	return errors;
}
