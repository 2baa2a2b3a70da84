import type { ByteSource } from "@/src/converter/conversion";
import { SPEECH_BYTES_PER_SECOND } from "@/src/services/speech-recognition";

const BYTES_PER_MS = SPEECH_BYTES_PER_SECOND / 1000;
const BYTES_PER_SAMPLE = 2;
const MAX_AMPLITUDE = 2 ** 15;
/** Loudness is estimated from every fourth sample. */
const SAMPLING_STRIDE = 4 * BYTES_PER_SAMPLE;
const LEVEL_RANGE_DB = 70;
const SILENCE_FRAME_MS = 200;
const SILENCE_SEARCH_MS = 10_000;

export function toByteCount(durationMs: number): number {
	return Math.round(durationMs) * BYTES_PER_MS;
}

export function toDurationMs(byteCount: number): number {
	return Math.floor(byteCount / BYTES_PER_MS);
}

/** Returns the loudness on a logarithmic scale from 0 to 1. */
export function measureLevel(pcm: Uint8Array): number {
	const view = new DataView(pcm.buffer, pcm.byteOffset, pcm.byteLength);
	let squareSum = 0;
	let sampleCount = 0;
	for (let offset = 0; offset + BYTES_PER_SAMPLE <= pcm.length; offset += SAMPLING_STRIDE) {
		squareSum += (view.getInt16(offset, true) / MAX_AMPLITUDE) ** 2;
		sampleCount += 1;
	}
	if (squareSum === 0) return 0;
	return Math.max(0, 1 + (10 * Math.log10(squareSum / sampleCount)) / LEVEL_RANGE_DB);
}

/**
 * Reads from `startMs` to `endMs`. If that exceeds `maxDurationMs`, the segment ends at the
 * quietest moment shortly before that limit, so that no word is split.
 */
export async function readSegment(
	audio: ByteSource,
	{ startMs, endMs }: { startMs: number; endMs: number },
	maxDurationMs: number,
): Promise<Uint8Array> {
	const durationMs = Math.min(endMs - startMs, maxDurationMs);
	const pcm = await audio.readRange(toByteCount(startMs), toByteCount(durationMs));
	return startMs + durationMs < endMs ? pcm.subarray(0, findSilenceOffset(pcm)) : pcm;
}

function findSilenceOffset(pcm: Uint8Array): number {
	const frameByteCount = toByteCount(SILENCE_FRAME_MS);
	const firstOffset = Math.max(0, pcm.length - toByteCount(SILENCE_SEARCH_MS));
	let quietestFrame = { level: Number.POSITIVE_INFINITY, offset: pcm.length };
	for (let start = firstOffset; start + frameByteCount <= pcm.length; start += frameByteCount / 2) {
		const level = measureLevel(pcm.subarray(start, start + frameByteCount));
		if (level <= quietestFrame.level) quietestFrame = { level, offset: start + frameByteCount / 2 };
	}
	return quietestFrame.offset;
}
