import { NearbyClient } from "./nearby-client";
import type { NearbyServices, SharedModel } from "./nearby-context";
import { NearbyHost } from "./nearby-host";
import { PairingStore } from "./pairing-store";

/** The host, the client and the pairings that they share. It outlives a lock. */
export interface Nearby {
	readonly store: PairingStore;
	readonly host: NearbyHost;
	readonly client: NearbyClient;
}

export function createNearby(services: NearbyServices, model: SharedModel): Nearby {
	const store = new PairingStore(services.keychain);
	return {
		store,
		host: new NearbyHost(services, store, model),
		client: new NearbyClient(services, store),
	};
}
