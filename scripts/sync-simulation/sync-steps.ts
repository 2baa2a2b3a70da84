import assert from "node:assert/strict";
import { refillSyncDirectory, supplySyncPassphrase } from "@/src/actions/sync";
import { changePassphrase } from "@/src/actions/vault";
import { hasErrorCode } from "@/src/services/app-error";
import { MAX_SPARSE_PACK_COUNT } from "@/src/sync/compaction";
import { type SimulatedDevice, tryPassphrases } from "./device";
import type { SimulationState } from "./simulation-state";
import { editDocument, type WeightedSteps } from "./user-steps";

const DAY_MS = 86_400_000;

export const SYNC_STEPS: WeightedSteps = [
	[26, syncDevice],
	[6, editDuringSync],
	[2, changeDevicePassphrase],
	[6, crashDevice],
	[4, skewClock],
	[6, ({ provider }) => provider.deliverFiles(50)],
	[3, ({ provider }) => provider.corruptFile()],
	[3, addConflictCopies],
];

/** Syncs, and resolves the states `emptied` and `passphraseChanged` as a user would. */
export async function syncDevice(
	{ passphrases }: SimulationState,
	device: SimulatedDevice,
): Promise<void> {
	const vault = device.getVault();
	await vault.sync.runSync();
	const { state, failure } = vault.sync.status.getValue();
	assert.notEqual(state, "failed", `sync failed with ${failure?.code}`);
	if (state === "emptied") await refillSyncDirectory(vault);
	if (state === "passphraseChanged")
		await tryPassphrases(passphrases, (passphrase) => supplySyncPassphrase(vault, passphrase));
	if (state !== "idle") await vault.sync.runSync();
}

async function editDuringSync(state: SimulationState, device: SimulatedDevice): Promise<void> {
	const run = device.getVault().sync.runSync();
	// The database serves calls in order, so each query lets the run advance by one call.
	for (let queryCount = state.random.drawInteger(40); queryCount > 0; queryCount--)
		await device.services.database.queryRows("SELECT 1");
	try {
		await editDocument(state, device);
	} catch (error) {
		// The run deleted the document and closed its controller.
		if (!hasErrorCode(error, "recordNotFound", "vaultLocked")) throw error;
	}
	await run;
}

async function changeDevicePassphrase(
	{ passphrases, random }: SimulationState,
	device: SimulatedDevice,
): Promise<void> {
	const vault = device.getVault();
	const newPassphrase = random.drawId();
	await tryPassphrases(passphrases, async (passphrase) => {
		await vault.lockout.resetState();
		await changePassphrase(vault, passphrase, newPassphrase);
	});
	passphrases.unshift(newPassphrase);
	await vault.sync.runSync();
}

async function crashDevice(
	{ passphrases, random }: SimulationState,
	device: SimulatedDevice,
): Promise<void> {
	await device.crashDuringSync(random.drawInteger(8), passphrases);
	await device.getVault().sync.runSync();
}

function skewClock({ random }: SimulationState, { clock }: SimulatedDevice): void {
	clock.setTime(clock.getTime() + random.drawInteger(2 * DAY_MS) - DAY_MS);
}

/** It sometimes adds enough copies to start a compaction. */
function addConflictCopies({ provider, random }: SimulationState): void {
	provider.duplicateFile(random.drawBoolean(4) ? MAX_SPARSE_PACK_COUNT : 1);
}
