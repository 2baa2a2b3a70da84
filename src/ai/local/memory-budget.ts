import { AppError } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import type { DeviceMemory } from "@/src/services/local-model";

export const MIN_CONTEXT_TOKEN_COUNT = 2_048;

/** Compute buffers and the vocabulary. */
const RUNTIME_BYTE_COUNT = 300 * MEGABYTE;

/** Above about this fraction of physical memory, the system terminates a foreground app. */
const MAX_MEMORY_FRACTION = 0.5;

/** A file of this fraction of physical memory leaves enough for the runtime and the KV cache. */
const RECOMMENDED_FILE_FRACTION = 0.3;

/** In order of preference. The longest context is optional, so it must leave more memory free. */
const CONTEXT_OPTIONS = [
	{ tokenCount: 8_192, maxMemoryFraction: 0.35 },
	{ tokenCount: 4_096, maxMemoryFraction: MAX_MEMORY_FRACTION },
	{ tokenCount: MIN_CONTEXT_TOKEN_COUNT, maxMemoryFraction: MAX_MEMORY_FRACTION },
];

export interface ModelDimensions {
	readonly fileByteCount: number;
	readonly maxContextTokenCount: number;
	readonly cacheBytesPerToken: number;
}

export interface MemoryPlan {
	readonly contextTokenCount: number;
	readonly requiredByteCount: number;
}

/** Chooses the longest context that fits the device. Throws `modelTooLarge` if none does. */
export function planMemory(dimensions: ModelDimensions, memory: DeviceMemory): MemoryPlan {
	const totalByteCount = memory.getTotalByteCount();
	for (const { tokenCount, maxMemoryFraction } of CONTEXT_OPTIONS) {
		const contextTokenCount = Math.min(tokenCount, dimensions.maxContextTokenCount);
		const requiredByteCount = estimateMemory(dimensions, contextTokenCount);
		if (requiredByteCount <= totalByteCount * maxMemoryFraction) {
			return { contextTokenCount, requiredByteCount };
		}
	}
	throw new AppError("modelTooLarge", `model does not fit totalByteCount ${totalByteCount}`, {
		requiredByteCount: estimateMemory(dimensions, MIN_CONTEXT_TOKEN_COUNT),
		availableByteCount: totalByteCount * MAX_MEMORY_FRACTION,
	});
}

export function assertMemoryAvailable(
	{ requiredByteCount }: MemoryPlan,
	memory: DeviceMemory,
): void {
	const availableByteCount = memory.getAvailableByteCount();
	if (requiredByteCount <= availableByteCount) return;
	throw new AppError(
		"modelMemoryLow",
		`requiredByteCount ${requiredByteCount} exceeds availableByteCount ${availableByteCount}`,
		{ requiredByteCount, availableByteCount },
	);
}

/** The largest model file that suits this device, rounded down to 100 MB. */
export function getRecommendedByteCount(memory: DeviceMemory): number {
	const step = 100 * MEGABYTE;
	return Math.floor((memory.getTotalByteCount() * RECOMMENDED_FILE_FRACTION) / step) * step;
}

function estimateMemory(dimensions: ModelDimensions, contextTokenCount: number): number {
	const { fileByteCount, cacheBytesPerToken } = dimensions;
	return fileByteCount + cacheBytesPerToken * contextTokenCount + RUNTIME_BYTE_COUNT;
}
