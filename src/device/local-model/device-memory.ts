import { totalMemory } from "expo-device";
import { CarrelMemory } from "@/modules/carrel-memory";
import type { DeviceMemory } from "@/src/services/local-model";

/** `totalMemory` is `null` only on the web. */
function getTotalByteCount(): number {
	return totalMemory ?? 0;
}

export const deviceMemory: DeviceMemory = {
	getTotalByteCount,
	getAvailableByteCount: () => CarrelMemory.getAvailableByteCount() || getTotalByteCount(),
};
