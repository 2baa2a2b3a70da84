import type { Observable } from "@/src/services/observable";
import type { NearbyServices, SharedModel } from "./nearby-context";
import type { PairingOffer } from "./pairing-offer";
import type { PairingStore } from "./pairing-store";

/** What the connections of one host share. */
export interface HostContext {
	readonly services: NearbyServices;
	readonly store: PairingStore;
	readonly model: SharedModel;
	readonly offer: PairingOffer;
	/** The number of prompts that are running or waiting for the model. */
	readonly requestCount: Observable<number>;
}
