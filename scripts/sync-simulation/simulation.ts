import assert from "node:assert/strict";
import { enableSync, joinVault } from "@/src/actions/sync";
import { SimulatedDevice, tryPassphrases } from "./device";
import { assertInvariants } from "./invariants";
import { FaultyProvider } from "./provider";
import { Random } from "./random";
import { type SimulationState, SYNC_DIRECTORY } from "./simulation-state";
import { loadAllRecords } from "./stored-tokens";
import { SYNC_STEPS, syncDevice } from "./sync-steps";
import { addProject, type Step, USER_STEPS } from "./user-steps";

const INITIAL_PASSPHRASE = "simulated vault passphrase";
const STEP_COUNT = 60;
const DEVICE_COUNT = 4;
const MAX_ROUND_COUNT = 10;

const STEPS = [...USER_STEPS, ...SYNC_STEPS].flatMap(([weight, step]) =>
	Array<Step>(weight).fill(step),
);

interface SimulationResult {
	readonly tokenCount: number;
	readonly conflictCount: number;
}

/** Runs random steps on three devices and a joining fourth. Rejects if an invariant is broken. */
export async function runSimulation(seed: number): Promise<SimulationResult> {
	const random = new Random(seed);
	const state: SimulationState = {
		random,
		provider: new FaultyProvider(random),
		devices: [],
		passphrases: [INITIAL_PASSPHRASE],
		expectedTokens: new Set(),
		privilegedProjectIds: new Set(),
	};
	// Ids break ties and order listings, so they come from the seed too.
	Object.defineProperty(crypto, "randomUUID", { value: () => random.drawId(), configurable: true });
	try {
		const firstDevice = await createDevices(state);
		await runSteps(state);
		state.provider.stopFaults();
		await syncUntilIdle(state);
		await assertInvariants(state);
		const conflicts = await loadAllRecords(firstDevice.getVault().store, "conflicts");
		return { tokenCount: state.expectedTokens.size, conflictCount: conflicts.length };
	} finally {
		Reflect.deleteProperty(crypto, "randomUUID");
		for (const { services } of state.devices) await services.database.deleteDatabase();
	}
}

async function createDevices(state: SimulationState): Promise<SimulatedDevice> {
	const firstDevice = new SimulatedDevice("Device 0", state.provider);
	state.devices.push(firstDevice);
	const vault = await firstDevice.session.createVault(INITIAL_PASSPHRASE);
	await addProject(state, firstDevice);
	await enableSync(vault, SYNC_DIRECTORY, INITIAL_PASSPHRASE);
	await vault.sync.runSync();
	while (state.devices.length < DEVICE_COUNT - 1) await joinDevice(state);
	return firstDevice;
}

/** Adds no device while the directory has no readable key file. */
async function joinDevice(state: SimulationState): Promise<void> {
	const device = new SimulatedDevice(`Device ${state.devices.length}`, state.provider);
	const hasJoined = await tryPassphrases(state.passphrases, (passphrase) =>
		joinVault(device.session, SYNC_DIRECTORY, passphrase),
	);
	if (!hasJoined) return;
	state.devices.push(device);
	await syncDevice(state, device);
}

async function runSteps(state: SimulationState): Promise<void> {
	const { devices, random } = state;
	const joinIndex = random.drawInteger(STEP_COUNT);
	for (let index = 0; index < STEP_COUNT; index++) {
		if (index >= joinIndex && devices.length < DEVICE_COUNT) await joinDevice(state);
		const device = random.drawItem(devices);
		assert(device);
		device.clock.setTime(device.clock.getTime() + random.drawInteger(3));
		await random.drawItem(STEPS)?.(state, device);
	}
}

async function syncUntilIdle(state: SimulationState): Promise<void> {
	const { devices, provider } = state;
	for (let roundCount = 0; roundCount < MAX_ROUND_COUNT; roundCount++) {
		const initialWriteCount = provider.writeCount;
		for (const device of devices) await syncDevice(state, device);
		if (devices.length < DEVICE_COUNT) await joinDevice(state);
		else if (provider.writeCount === initialWriteCount) return;
	}
	assert.fail(`provider.writeCount still grows after ${MAX_ROUND_COUNT} rounds`);
}
