const EMBEDDING_LENGTH = 64;
const ALIGNMENT = 32;
const GGUF_VERSION = 3;
const F32_TENSOR_TYPE = 0;
const ARRAY_TYPE = 9;
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };
const WORDS = ["the", "court", "held", "that", "a", "note", "was", "filed", "café", "文書"];

interface ValueFormat<Value> {
	typeId: number;
	encodeValue(value: Value): Buffer;
}

const UINT32 = { typeId: 4, encodeValue: encodeUint32 };
const INT32 = { typeId: 5, encodeValue: encodeUint32 };
const FLOAT32 = {
	typeId: 6,
	encodeValue: (value: number) => Buffer.from(Float32Array.of(value).buffer),
};
const STRING = { typeId: 8, encodeValue: encodeString };

const VOCABULARY = [
	{ text: "<unk>", type: TOKEN_TYPES.unknown },
	{ text: "<s>", type: TOKEN_TYPES.control },
	{ text: "</s>", type: TOKEN_TYPES.control },
	...Array.from({ length: 256 }, (_, byte) => ({
		text: `<0x${Buffer.of(byte).toString("hex").toUpperCase()}>`,
		type: TOKEN_TYPES.byte,
	})),
	...["", ...WORDS].map((word) => ({ text: `▁${word}`, type: TOKEN_TYPES.normal })),
];

/**
 * Returns a one-block GGUF model with seeded random weights. It writes `WORDS` until its token limit,
 * or with `emitsRawBytes`, invalid UTF-8, which makes llama-server fail in mid-stream.
 */
export function createRandomModel({ emitsRawBytes = false } = {}) {
	const entries = [
		encodeEntry("general.architecture", STRING, "llama"),
		encodeEntry("llama.context_length", UINT32, 16_384),
		encodeEntry("llama.embedding_length", UINT32, EMBEDDING_LENGTH),
		encodeEntry("llama.feed_forward_length", UINT32, EMBEDDING_LENGTH),
		encodeEntry("llama.block_count", UINT32, 1),
		encodeEntry("llama.attention.head_count", UINT32, 1),
		encodeEntry("llama.attention.layer_norm_rms_epsilon", FLOAT32, 1e-5),
		encodeEntry("tokenizer.ggml.model", STRING, "llama"),
		encodeEntry(
			"tokenizer.ggml.tokens",
			STRING,
			VOCABULARY.map(({ text }) => text),
		),
		encodeEntry(
			"tokenizer.ggml.scores",
			FLOAT32,
			VOCABULARY.map(() => 0),
		),
		encodeEntry(
			"tokenizer.ggml.token_type",
			INT32,
			VOCABULARY.map(({ type }) => type),
		),
	];
	const tensors = createTensors(emitsRawBytes);
	const header = [
		Buffer.from("GGUF"),
		encodeUint32(GGUF_VERSION),
		encodeUint64(tensors.length),
		encodeUint64(entries.length),
		...entries,
	];
	let byteOffset = 0;
	for (const { name, shape, data } of tensors) {
		header.push(
			encodeString(`${name}.weight`),
			encodeUint32(shape.length),
			...shape.map(encodeUint64),
			encodeUint32(F32_TENSOR_TYPE),
			encodeUint64(byteOffset),
		);
		byteOffset += data.length;
	}
	const paddedLength = Math.ceil(Buffer.concat(header).length / ALIGNMENT) * ALIGNMENT;
	return Buffer.concat([Buffer.concat(header, paddedLength), ...tensors.map(({ data }) => data)]);
}

/** Dimension 0 of every embedding is positive, so a negative output weight on it suppresses a token. */
function createTensors(emitsRawBytes: boolean) {
	const firstWordIndex = VOCABULARY.length - WORDS.length;
	let seed = 42;

	function generateWeight(scale: number) {
		seed = (seed * 48_271) % 2_147_483_647;
		return (seed / 2_147_483_647 - 0.5) * scale;
	}

	return [
		createTensor("token_embd", VOCABULARY.length, (_row, column) =>
			column === 0 ? 1 : generateWeight(1),
		),
		createTensor("output", VOCABULARY.length, (row, column) => {
			const isEmitted = emitsRawBytes
				? VOCABULARY[row]?.type === TOKEN_TYPES.byte
				: row >= firstWordIndex;
			return column === 0 && !isEmitted ? -20 : generateWeight(0.5);
		}),
		...["output_norm", "blk.0.attn_norm", "blk.0.ffn_norm"].map((name) =>
			createTensor(name, 1, () => 1),
		),
		...["attn_q", "attn_k", "attn_v", "attn_output", "ffn_gate", "ffn_up", "ffn_down"].map((name) =>
			createTensor(`blk.0.${name}`, EMBEDDING_LENGTH, () => generateWeight(0.05)),
		),
	];
}

function createTensor(
	name: string,
	rowCount: number,
	getWeight: (row: number, column: number) => number,
) {
	const weights = Float32Array.from({ length: rowCount * EMBEDDING_LENGTH }, (_, index) =>
		getWeight(Math.floor(index / EMBEDDING_LENGTH), index % EMBEDDING_LENGTH),
	);
	const shape = rowCount === 1 ? [EMBEDDING_LENGTH] : [EMBEDDING_LENGTH, rowCount];
	return { name, shape, data: Buffer.from(weights.buffer) };
}

function encodeEntry<Value>(
	key: string,
	{ typeId, encodeValue }: ValueFormat<Value>,
	value: Value | Value[],
) {
	const parts = Array.isArray(value)
		? [
				encodeUint32(ARRAY_TYPE),
				encodeUint32(typeId),
				encodeUint64(value.length),
				...value.map(encodeValue),
			]
		: [encodeUint32(typeId), encodeValue(value)];
	return Buffer.concat([encodeString(key), ...parts]);
}

function encodeString(text: string) {
	return Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
}

function encodeUint32(value: number) {
	return Buffer.from(Uint32Array.of(value).buffer);
}

function encodeUint64(value: number) {
	return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}
