import { Mutex } from "async-mutex";
import { v4 as createId } from "uuid";
import { z } from "zod";
import { AppError } from "@/src/services/app-error";
import type { Keychain } from "@/src/services/keychain";
import { createObservable } from "@/src/services/observable";
import type { Connection } from "./connection";
import { keySchema, modelInfoSchema } from "./messages";

const pairedDeviceSchema = z.object({
	id: z.string(),
	name: z.string(),
	pairKey: keySchema,
	lastSeenAt: z.number(),
});
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

const pairedHostSchema = pairedDeviceSchema.extend({
	/** The address and the model at `lastSeenAt`. */
	address: z.object({ hostname: z.string(), port: z.int() }),
	model: modelInfoSchema.nullable(),
});
export type PairedHost = z.infer<typeof pairedHostSchema>;

const pairingsSchema = z.object({
	/** Sent only inside the channel, so that pairing again replaces the earlier pairing. */
	ownDeviceId: z.string(),
	isSharing: z.boolean(),
	/** The devices whose model this device can use. */
	hosts: z.array(pairedHostSchema),
	/** The devices that can use this device's model. */
	clients: z.array(pairedDeviceSchema),
});
type Pairings = z.infer<typeof pairingsSchema>;

export type DeviceListName = "hosts" | "clients";

function createEmptyPairings(): Pairings {
	return { ownDeviceId: createId(), isSharing: false, hosts: [], clients: [] };
}

/** Keeps the pairings in the keychain, where a locked host can read them and nothing copies them. */
export class PairingStore {
	/** It is empty until `loadPairings` first resolves. */
	readonly pairings = createObservable(createEmptyPairings());
	private readonly mutex = new Mutex();
	private isLoaded = false;

	constructor(private readonly keychain: Keychain) {}

	loadPairings(): Promise<Pairings> {
		return this.mutex.runExclusive(() => this.readPairings());
	}

	setSharing(isSharing: boolean): Promise<void> {
		return this.updatePairings(() => ({ isSharing }));
	}

	addDevice<Name extends DeviceListName>(
		listName: Name,
		device: Pairings[Name][number],
	): Promise<void> {
		return this.updatePairings((pairings) => ({
			[listName]: [...pairings[listName].filter(({ id }) => id !== device.id), device],
		}));
	}

	/** Does nothing if the device has been removed. */
	updateDevice<Name extends DeviceListName>(
		listName: Name,
		deviceId: string,
		fields: Partial<Pairings[Name][number]>,
	): Promise<void> {
		return this.updatePairings(({ [listName]: devices }) => {
			if (!devices.some(({ id }) => id === deviceId)) return undefined;
			return {
				[listName]: devices.map((device) =>
					device.id === deviceId ? { ...device, ...fields } : device,
				),
			};
		});
	}

	removeDevice(listName: DeviceListName, deviceId: string): Promise<void> {
		return this.updatePairings((pairings) => ({
			[listName]: pairings[listName].filter(({ id }) => id !== deviceId),
		}));
	}

	/** The keys leave memory even if the keychain item cannot be deleted. */
	deletePairings(): Promise<void> {
		return this.mutex.runExclusive(() => {
			this.isLoaded = true;
			this.pairings.setValue(createEmptyPairings());
			return this.keychain.deletePairings();
		});
	}

	/** Closes `connection` as soon as no device has `pairKey`. */
	closeOnRemoval(connection: Connection, pairKey: string): void {
		const checkPairing = (): void => {
			const { hosts, clients } = this.pairings.getValue();
			if ([...hosts, ...clients].some((device) => device.pairKey === pairKey)) return;
			connection.close(new AppError("nearbyNotPaired", "the pairing was removed"));
		};
		checkPairing();
		if (connection.closeSignal.aborted) return;
		connection.closeSignal.addEventListener("abort", this.pairings.subscribe(checkPairing));
	}

	private updatePairings(
		getChanges: (pairings: Pairings) => Partial<Pairings> | undefined,
	): Promise<void> {
		return this.mutex.runExclusive(async () => {
			const pairings = await this.readPairings();
			const changes = getChanges(pairings);
			if (!changes) return;
			const updatedPairings = { ...pairings, ...changes };
			await this.keychain.writePairings(JSON.stringify(updatedPairings));
			this.pairings.setValue(updatedPairings);
		});
	}

	private async readPairings(): Promise<Pairings> {
		if (!this.isLoaded) {
			const json = await this.keychain.readPairings();
			if (json) this.pairings.setValue(pairingsSchema.parse(JSON.parse(json)));
			this.isLoaded = true;
		}
		return this.pairings.getValue();
	}
}
