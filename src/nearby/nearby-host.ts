import { base32crockford } from "@scure/base";
import { Mutex } from "async-mutex";
import { isPrivateHostname } from "@/src/network/address-policy";
import { type Failure, toFailure } from "@/src/services/app-error";
import type { MessageSocket, SocketServer } from "@/src/services/local-network";
import { createObservable, type Unsubscribe } from "@/src/services/observable";
import { Connection } from "./connection";
import { serveConnection } from "./host-connection";
import type { HostContext } from "./host-context";
import type { NearbyServices, SharedModel } from "./nearby-context";
import { PairingOffer } from "./pairing-offer";
import type { PairingStore } from "./pairing-store";

const MAX_CONNECTIONS_PER_ADDRESS = 8;

export type HostState =
	| { readonly status: "stopped" | "starting" }
	| { readonly status: "listening"; readonly serviceName: string; readonly port: number }
	| { readonly status: "failed"; readonly failure: Failure };

/** Serves this device's model to paired devices. It uses no vault, so a lock does not affect it. */
export class NearbyHost implements HostContext {
	readonly state = createObservable<HostState>({ status: "stopped" });
	readonly requestCount = createObservable(0);
	readonly offer: PairingOffer;
	private readonly remoteHostnames = new Map<Connection, string>();
	private readonly mutex = new Mutex();
	private server?: SocketServer;
	/** Set from `enableHost` until `disableHost`. */
	private unsubscribe?: Unsubscribe;

	constructor(
		readonly services: NearbyServices,
		readonly store: PairingStore,
		readonly model: SharedModel,
	) {
		this.offer = new PairingOffer(services);
	}

	/** Listens whenever sharing is on and the device can host. It also retries a failed start. */
	enableHost(): Promise<void> {
		const { canHost } = this.services.localNetwork;
		this.unsubscribe ??= canHost.subscribe(() => void this.updateServer());
		return this.updateServer();
	}

	/** Stops listening, and leaves the user's setting as it is. */
	disableHost(): Promise<void> {
		this.unsubscribe?.();
		this.unsubscribe = undefined;
		return this.updateServer();
	}

	async setSharing(isSharing: boolean): Promise<void> {
		await this.store.setSharing(isSharing);
		await this.enableHost();
	}

	/** Never rejects: a failure becomes the state. */
	private updateServer(): Promise<void> {
		return this.mutex.runExclusive(async () => {
			try {
				const { isSharing } = await this.store.loadPairings();
				const canHost = this.unsubscribe && this.services.localNetwork.canHost.getValue();
				if (!canHost || !isSharing) this.stopServer();
				else if (!this.server) await this.startServer();
			} catch (error) {
				this.state.setValue({ status: "failed", failure: toFailure(error) });
			}
		});
	}

	private async startServer(): Promise<void> {
		const { cryptography, localNetwork } = this.services;
		this.state.setValue({ status: "starting" });
		await localNetwork.requestPermission();
		// Everyone on the network can read this name, so it says nothing about the device.
		const suffix = base32crockford.encode(cryptography.getRandomBytes(3)).slice(0, 4);
		const serviceName = `Carrel ${suffix}`;
		this.server = await localNetwork.startServer(serviceName, (socket, remoteHostname) =>
			this.acceptSocket(socket, remoteHostname),
		);
		this.state.setValue({ status: "listening", serviceName, port: this.server.port });
	}

	private stopServer(): void {
		this.server?.close();
		this.server = undefined;
		this.offer.closeOffer();
		for (const connection of this.remoteHostnames.keys()) connection.close();
		this.state.setValue({ status: "stopped" });
	}

	private acceptSocket(socket: MessageSocket, remoteHostname: string): void {
		const hostnames = [...this.remoteHostnames.values()];
		const connectionCount = hostnames.filter((hostname) => hostname === remoteHostname).length;
		const isWithinLimit = connectionCount < MAX_CONNECTIONS_PER_ADDRESS;
		if (!this.server || !isWithinLimit || !isPrivateHostname(remoteHostname)) {
			socket.close();
			return;
		}
		const connection = new Connection(socket, this.services.clock);
		this.remoteHostnames.set(connection, remoteHostname);
		void serveConnection(this, connection).then(() => this.remoteHostnames.delete(connection));
	}
}
