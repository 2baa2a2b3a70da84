import type { LocalModelManager } from "@/src/ai/local/local-model-manager";
import type { Converter } from "@/src/converter/converter";
import type { Services } from "@/src/services/services";
import type { RecordStore } from "@/src/stores/record-store";

/** The part of an unlocked vault that reading and summarizing a source use. */
export interface ResearchContext {
	readonly converter: Converter;
	readonly localModel: LocalModelManager;
	readonly services: Pick<Services, "clock" | "cryptography" | "files">;
	readonly store: RecordStore;
}
