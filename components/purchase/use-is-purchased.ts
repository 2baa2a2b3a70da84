import { useSyncExternalStore } from "react";
import { useServices } from "@/contexts/services-context";

export function useIsPurchased(): boolean {
	const { entitlements } = useServices();
	return useSyncExternalStore(entitlements.subscribe, entitlements.isUnlocked);
}
