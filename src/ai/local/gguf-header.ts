import { AppError } from "@/src/services/app-error";
import type { ReadableFile } from "@/src/services/readable-file";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { GgufReader } from "./gguf-reader";

/** The header's strings, integers and booleans (as 0 or 1). Arrays and floats are omitted. */
export type GgufMetadata = ReadonlyMap<string, string | number>;

const MAGIC = "GGUF";
const SUPPORTED_VERSIONS = [2, 3];
const DEFAULT_ALIGNMENT = 32;
const MAX_ENTRY_COUNT = 65_536;
const MAX_DIMENSION_COUNT = 4;

const STRING_TYPE = 8;
const ARRAY_TYPE = 9;
const FLOAT_TYPES = [6, 12];

/** Indexed by `gguf_type`. Strings and arrays have no fixed size. */
const VALUE_BYTE_COUNTS = [1, 1, 2, 2, 4, 4, 4, 1, undefined, undefined, 8, 8, 8];

/** Keyed by `ggml_type`. For a rarer type, only loading the model detects a short last tensor. */
const BYTES_PER_WEIGHT: Record<number, number> = {
	0: 4, // F32
	1: 2, // F16
	2: 18 / 32, // Q4_0
	3: 20 / 32, // Q4_1
	6: 22 / 32, // Q5_0
	7: 24 / 32, // Q5_1
	8: 34 / 32, // Q8_0
	10: 84 / 256, // Q2_K
	11: 110 / 256, // Q3_K
	12: 144 / 256, // Q4_K
	13: 176 / 256, // Q5_K
	14: 210 / 256, // Q6_K
	20: 18 / 32, // IQ4_NL
	23: 136 / 256, // IQ4_XS
	30: 2, // BF16
};

/**
 * Reads the header and checks that `file` is long enough for its tensors. llama.rn's own reader
 * needs a path, which a file picked on Android has only after it is copied.
 */
export async function readGgufMetadata(file: ReadableFile): Promise<GgufMetadata> {
	if (decodeUtf8(await file.readRange(0, MAGIC.length)) !== MAGIC) {
		throw new AppError("modelNotGguf", `file does not start with ${MAGIC}`);
	}
	const reader = new GgufReader(file);
	reader.skipBytes(MAGIC.length);
	const version = await reader.readInteger(4);
	if (!SUPPORTED_VERSIONS.includes(version)) {
		throw new AppError("modelFormatUnsupported", `GGUF version ${version} is not supported`);
	}
	const tensorCount = await readCount(reader, 8, MAX_ENTRY_COUNT);
	const metadata = await readEntries(reader, await readCount(reader, 8, MAX_ENTRY_COUNT));
	const dataByteCount = await readDataByteCount(reader, tensorCount);

	const alignment = Number(metadata.get("general.alignment")) || DEFAULT_ALIGNMENT;
	const expectedByteCount = Math.ceil(reader.offset / alignment) * alignment + dataByteCount;
	if (file.byteCount < expectedByteCount) {
		throw new AppError(
			"modelFileTruncated",
			`expected ${expectedByteCount} bytes, received ${file.byteCount}`,
		);
	}
	return metadata;
}

async function readCount(reader: GgufReader, byteCount: number, maxCount: number): Promise<number> {
	const count = await reader.readInteger(byteCount);
	if (count > maxCount)
		throw new AppError("modelFileCorrupt", `count ${count} exceeds ${maxCount}`);
	return count;
}

async function readEntries(reader: GgufReader, entryCount: number): Promise<GgufMetadata> {
	const metadata = new Map<string, string | number>();
	for (let index = 0; index < entryCount; index += 1) {
		const key = await reader.readString();
		const type = await reader.readInteger(4);
		if (type === ARRAY_TYPE) await skipArray(reader);
		else if (type === STRING_TYPE) metadata.set(key, await reader.readString());
		else if (FLOAT_TYPES.includes(type)) reader.skipBytes(getValueByteCount(type));
		else metadata.set(key, await reader.readInteger(getValueByteCount(type)));
	}
	return metadata;
}

async function skipArray(reader: GgufReader): Promise<void> {
	const itemType = await reader.readInteger(4);
	const itemCount = await reader.readInteger(8);
	if (itemType === STRING_TYPE) await reader.skipStrings(itemCount);
	else reader.skipBytes(itemCount * getValueByteCount(itemType));
}

function getValueByteCount(type: number): number {
	const byteCount = VALUE_BYTE_COUNTS[type];
	if (!byteCount) throw new AppError("modelFileCorrupt", `value type ${type} has no fixed size`);
	return byteCount;
}

/** Reads the tensor descriptors, and returns the size of the data section that follows them. */
async function readDataByteCount(reader: GgufReader, tensorCount: number): Promise<number> {
	let dataByteCount = 0;
	for (let tensorIndex = 0; tensorIndex < tensorCount; tensorIndex += 1) {
		await reader.skipStrings(1);
		const dimensionCount = await readCount(reader, 4, MAX_DIMENSION_COUNT);
		let weightCount = 1;
		for (let index = 0; index < dimensionCount; index += 1) {
			weightCount *= await reader.readInteger(8);
		}
		const bytesPerWeight = BYTES_PER_WEIGHT[await reader.readInteger(4)] ?? 0;
		const dataOffset = await reader.readInteger(8);
		dataByteCount = Math.max(dataByteCount, dataOffset + weightCount * bytesPerWeight);
	}
	return dataByteCount;
}
