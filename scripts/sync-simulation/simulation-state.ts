import type { PickedDirectory } from "@/src/services/sync-directory";
import type { SimulatedDevice } from "./device";
import type { FaultyProvider } from "./provider";
import type { Random } from "./random";

export const SYNC_DIRECTORY: PickedDirectory = { id: "sync", name: "Carrel" };

/** Each write adds a unique token, which the invariants look for. */
export interface SimulationState {
	readonly random: Random;
	readonly provider: FaultyProvider;
	/** The devices that have joined the vault. */
	readonly devices: SimulatedDevice[];
	/** Newest first. */
	readonly passphrases: string[];
	/** The tokens that were committed, and not deleted on a device that held them. */
	readonly expectedTokens: Set<string>;
	readonly privilegedProjectIds: Set<string>;
}
