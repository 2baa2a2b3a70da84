import { AppError, type Failure, hasErrorCode, toFailure } from "@/src/services/app-error";
import type { SocketAddress } from "@/src/services/local-network";
import { createObservable } from "@/src/services/observable";
import { findHostSession, requestPairing } from "./client-connection";
import type { NearbyServices } from "./nearby-context";
import type { PairedHost, PairingStore } from "./pairing-store";
import type { SecureChannel } from "./secure-channel";

export type Reachability =
	| { readonly isReachable: true; readonly failure?: undefined }
	| { readonly isReachable: false; readonly failure: Failure };

/** Pairs with hosts, connects to them and tracks which of them are reachable. */
export class NearbyClient {
	/** The result of the latest connection to each host, by host id. */
	readonly reachability = createObservable<Readonly<Record<string, Reachability>>>({});
	private runningProbe?: Promise<void>;

	constructor(
		private readonly services: NearbyServices,
		private readonly store: PairingStore,
	) {}

	async pairWithHost(address: SocketAddress, code: string): Promise<PairedHost> {
		await this.services.localNetwork.requestPermission();
		const { ownDeviceId } = await this.store.loadPairings();
		const host = await requestPairing(this.services, address, code, ownDeviceId);
		await this.store.addDevice("hosts", host);
		this.setReachability(host.id, { isReachable: true });
		return host;
	}

	/** Rejects with `nearbyNotPaired` if the host has been removed. */
	async loadHost(hostId: string): Promise<PairedHost> {
		const host = (await this.store.loadPairings()).hosts.find(({ id }) => id === hostId);
		if (!host) throw new AppError("nearbyNotPaired", `host ${hostId} is not paired`);
		return host;
	}

	/** Returns a channel to an authenticated host. The caller closes its connection. */
	async connectToHost(hostId: string, signal?: AbortSignal): Promise<SecureChannel> {
		const host = await this.loadHost(hostId);
		try {
			const { channel, ...fields } = await findHostSession(this.services, host, signal);
			this.store.closeOnRemoval(channel.connection, host.pairKey);
			// These fields are a cache, so a failed write must not fail the connection.
			await this.store
				.updateDevice("hosts", hostId, { ...fields, lastSeenAt: this.services.clock.getTime() })
				.catch(() => undefined);
			this.setReachability(hostId, { isReachable: true });
			return channel;
		} catch (error) {
			if (!hasErrorCode(error, "aborted"))
				this.setReachability(hostId, { isReachable: false, failure: toFailure(error) });
			throw error;
		}
	}

	/** Updates `reachability`. It never rejects. */
	probeHosts(): Promise<void> {
		this.runningProbe ??= this.runProbe();
		return this.runningProbe;
	}

	private async runProbe(): Promise<void> {
		const { hosts } = await this.store.loadPairings().catch(() => ({ hosts: [] }));
		await Promise.allSettled(
			hosts.map(async ({ id }) => (await this.connectToHost(id)).connection.close()),
		);
		this.runningProbe = undefined;
	}

	private setReachability(hostId: string, reachability: Reachability): void {
		this.reachability.setValue({ ...this.reachability.getValue(), [hostId]: reachability });
	}
}
