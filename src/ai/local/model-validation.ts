import { AppError } from "@/src/services/app-error";
import type { DeviceMemory } from "@/src/services/local-model";
import type { ReadableFile } from "@/src/services/readable-file";
import { type GgufMetadata, readGgufMetadata } from "./gguf-header";
import {
	type MemoryPlan,
	MIN_CONTEXT_TOKEN_COUNT,
	type ModelDimensions,
	planMemory,
} from "./memory-budget";

const DEFAULT_NAME = "Unnamed model";
const MAX_NAME_LENGTH = 120;

/** The KV cache holds 16-bit floats. */
const BYTES_PER_CACHE_VALUE = 2;

export interface GgufModel extends MemoryPlan {
	readonly name: string;
	readonly fileName: string;
	readonly fileByteCount: number;
}

/** Checks, from the header alone, that `file` is a whole chat model that fits this device. */
export async function validateModelFile(
	file: ReadableFile,
	memory: DeviceMemory,
): Promise<GgufModel> {
	const metadata = await readGgufMetadata(file);
	const partCount = Number(metadata.get("split.count"));
	if (partCount > 1) {
		throw new AppError("modelFileSplit", `split.count is ${partCount}`, { partCount });
	}
	// An embedding model can inherit a chat template from the model that it was trained from.
	if (!metadata.get("tokenizer.chat_template") || getParameter(metadata, "pooling_type")) {
		throw new AppError("modelNotChat", "chat_template is missing or pooling_type is set");
	}
	const dimensions: ModelDimensions = {
		fileByteCount: file.byteCount,
		maxContextTokenCount: getRequiredParameter(metadata, "context_length"),
		cacheBytesPerToken: getCacheBytesPerToken(metadata),
	};
	if (dimensions.maxContextTokenCount < MIN_CONTEXT_TOKEN_COUNT) {
		throw new AppError(
			"modelContextTooSmall",
			`context_length is ${dimensions.maxContextTokenCount}`,
		);
	}
	const name = String(metadata.get("general.name") ?? "").trim();
	return {
		name: name.slice(0, MAX_NAME_LENGTH) || DEFAULT_NAME,
		fileName: file.name,
		fileByteCount: file.byteCount,
		...planMemory(dimensions, memory),
	};
}

/** Head counts that vary by layer are arrays, which `metadata` omits. They give an overestimate. */
function getCacheBytesPerToken(metadata: GgufMetadata): number {
	const layerCount = getRequiredParameter(metadata, "block_count");
	const embeddingLength = getRequiredParameter(metadata, "embedding_length");
	const headCount = getParameter(metadata, "attention.head_count");
	if (!headCount) return layerCount * 2 * embeddingLength * BYTES_PER_CACHE_VALUE;
	const cacheHeadCount = getParameter(metadata, "attention.head_count_kv") ?? headCount;
	const keyLength = getParameter(metadata, "attention.key_length") ?? embeddingLength / headCount;
	const valueLength = getParameter(metadata, "attention.value_length") ?? keyLength;
	return layerCount * cacheHeadCount * (keyLength + valueLength) * BYTES_PER_CACHE_VALUE;
}

function getParameter(metadata: GgufMetadata, name: string): number | undefined {
	const value = metadata.get(`${metadata.get("general.architecture")}.${name}`);
	return typeof value === "number" ? value : undefined;
}

function getRequiredParameter(metadata: GgufMetadata, name: string): number {
	const value = getParameter(metadata, name);
	if (!value) throw new AppError("modelFileCorrupt", `${name} is missing or 0`);
	return value;
}
