import { concatBytes } from "./bytes";
import type { YieldIfDue } from "./time-slicing";

/** Expo's `TextDecoder` is written in JavaScript, so its time grows quickly with the input. */
const DECODED_CHUNK_BYTE_COUNT = 64 * 1024;
const ENCODED_CHUNK_LENGTH = 256 * 1024;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

// Both are created on first use, because Hermes has no `TextDecoder` until Expo installs it.
let encoder: TextEncoder | undefined;
let decoder: TextDecoder | undefined;

export function encodeUtf8(text: string): Uint8Array {
	encoder ??= new TextEncoder();
	return encoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
	decoder ??= new TextDecoder();
	return decoder.decode(bytes);
}

export async function encodeUtf8InSlices(
	text: string,
	yieldIfDue?: YieldIfDue,
): Promise<Uint8Array> {
	if (!yieldIfDue || text.length <= ENCODED_CHUNK_LENGTH) return encodeUtf8(text);
	const chunks: Uint8Array[] = [];
	for (let start = 0; start < text.length;) {
		await yieldIfDue();
		let end = start + ENCODED_CHUNK_LENGTH;
		// A surrogate pair stays in one chunk.
		if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end += 1;
		chunks.push(encodeUtf8(text.slice(start, end)));
		start = end;
	}
	return concatBytes(chunks);
}

export async function decodeUtf8InSlices(
	bytes: Uint8Array,
	yieldIfDue?: YieldIfDue,
): Promise<string> {
	if (!yieldIfDue || bytes.length <= DECODED_CHUNK_BYTE_COUNT) return decodeUtf8(bytes);
	const streamDecoder = new TextDecoder();
	const texts: string[] = [];
	for (let offset = 0; offset < bytes.length; offset += DECODED_CHUNK_BYTE_COUNT) {
		await yieldIfDue();
		const chunk = bytes.subarray(offset, offset + DECODED_CHUNK_BYTE_COUNT);
		texts.push(streamDecoder.decode(chunk, { stream: true }));
	}
	return [...texts, streamDecoder.decode()].join("");
}
