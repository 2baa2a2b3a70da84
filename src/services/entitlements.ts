import { AppError } from "./app-error";
import type { Unsubscribe } from "./observable";

export interface Entitlements {
	/** Whether the app is purchased. False blocks editing and AI runs, never reading or export. */
	readonly isUnlocked: () => boolean;
	/** Starts a purchase, which can finish later in the store. Rejects with `storeUnavailable`. */
	readonly purchase: () => Promise<void>;
	/** Calls `listener` when the result of `isUnlocked` may have changed. */
	readonly subscribe: (listener: () => void) => Unsubscribe;
}

export function assertPurchased(entitlements: Entitlements): void {
	if (!entitlements.isUnlocked())
		throw new AppError("purchaseRequired", "entitlements.isUnlocked returned false");
}
