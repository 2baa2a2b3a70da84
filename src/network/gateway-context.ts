import type { Services } from "@/src/services/services";
import type { RecordStore } from "@/src/stores/record-store";

/** The part of an unlocked vault that the gateway uses. */
export interface GatewayContext {
	readonly store: RecordStore;
	readonly services: Pick<Services, "clock" | "httpTransport" | "isOnline">;
}
