import { concatBytes } from "@/src/services/bytes";
import { encodeUtf8 } from "@/src/services/text-encoding";

type MetadataValue = string | number | string[] | Uint32Array;

const VALUE_TYPES = { uint32: 4, float32: 6, string: 8, array: 9 };
const GGUF_VERSION = 3;
const ALIGNMENT = 32;
const F32_TENSOR_TYPE = 0;

const DEFAULT_METADATA: Record<string, MetadataValue> = {
	"general.architecture": "llama",
	"general.name": "Sample imported model",
	"llama.context_length": 32_768,
	"llama.embedding_length": 2_048,
	"llama.block_count": 16,
	"llama.attention.head_count": 32,
	"llama.attention.head_count_kv": 8,
	"llama.attention.layer_norm_rms_epsilon": 1e-5,
	"tokenizer.ggml.tokens": ["<unk>", "<s>", "</s>", "café", "文書"],
	"tokenizer.chat_template": "{% for message in messages %}{{ message.content }}{% endfor %}",
};

/** Returns a GGUF file with one zeroed tensor. An `undefined` override omits that key. */
export function createSampleGguf(
	overrides: Record<string, MetadataValue | undefined> = {},
	tensorByteCount = 4_096,
): Uint8Array {
	const entries = Object.entries({ ...DEFAULT_METADATA, ...overrides }).flatMap(([key, value]) =>
		value === undefined ? [] : [concatBytes([encodeString(key), ...encodeValue(value)])],
	);
	const header = concatBytes([
		encodeUtf8("GGUF"),
		encodeUint32(GGUF_VERSION),
		encodeUint64(1),
		encodeUint64(entries.length),
		...entries,
		...encodeTensorDescriptor([tensorByteCount / Float32Array.BYTES_PER_ELEMENT]),
	]);
	const bytes = new Uint8Array(Math.ceil(header.length / ALIGNMENT) * ALIGNMENT + tensorByteCount);
	bytes.set(header);
	return bytes;
}

function encodeTensorDescriptor(shape: number[]): Uint8Array[] {
	return [
		encodeString("token_embd.weight"),
		encodeUint32(shape.length),
		...shape.map(encodeUint64),
		encodeUint32(F32_TENSOR_TYPE),
		encodeUint64(0),
	];
}

function encodeValue(value: MetadataValue): Uint8Array[] {
	if (typeof value === "string") return [encodeUint32(VALUE_TYPES.string), encodeString(value)];
	if (Array.isArray(value)) return encodeArray(VALUE_TYPES.string, value.map(encodeString));
	if (typeof value === "object")
		return encodeArray(VALUE_TYPES.uint32, [...value].map(encodeUint32));
	if (Number.isInteger(value)) return [encodeUint32(VALUE_TYPES.uint32), encodeUint32(value)];
	return [encodeUint32(VALUE_TYPES.float32), new Uint8Array(Float32Array.of(value).buffer)];
}

function encodeArray(itemType: number, items: Uint8Array[]): Uint8Array[] {
	return [
		encodeUint32(VALUE_TYPES.array),
		encodeUint32(itemType),
		encodeUint64(items.length),
		...items,
	];
}

function encodeString(text: string): Uint8Array {
	const bytes = encodeUtf8(text);
	return concatBytes([encodeUint64(bytes.length), bytes]);
}

function encodeUint32(value: number): Uint8Array {
	return new Uint8Array(Uint32Array.of(value).buffer);
}

function encodeUint64(value: number): Uint8Array {
	return new Uint8Array(BigUint64Array.of(BigInt(value)).buffer);
}
