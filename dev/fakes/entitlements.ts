import { AppError } from "@/src/services/app-error";
import type { Entitlements } from "@/src/services/entitlements";
import type { Conditions } from "./conditions";

export function createFakeEntitlements(conditions: Conditions): Entitlements {
	return {
		isUnlocked: () => !conditions.isActive("notPurchased"),
		purchase: async () => {
			if (conditions.isActive("offline"))
				throw new AppError("storeUnavailable", "the fake store is unreachable");
			conditions.setActive("notPurchased", false);
		},
		subscribe: conditions.activeNames.subscribe,
	};
}
