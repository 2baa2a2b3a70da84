import fc from "fast-check";
import { createSampleGguf } from "@/dev/fakes/local-model-gguf";
import { getRecommendedByteCount } from "@/src/ai/local/memory-budget";
import { validateModelFile } from "@/src/ai/local/model-validation";
import { AppError, getErrorMessage } from "@/src/services/app-error";
import { GIGABYTE } from "@/src/services/byte-count";
import { encodeUtf8 } from "@/src/services/text-encoding";

function createMemory(totalByteCount) {
	return { getTotalByteCount: () => totalByteCount, getAvailableByteCount: () => totalByteCount };
}

function validateBytes(bytes, { byteCount = bytes.length, totalByteCount = 8 * GIGABYTE } = {}) {
	const readRange = async (offset, length) => bytes.subarray(offset, offset + length);
	return validateModelFile(
		{ name: "model.gguf", byteCount, readRange },
		createMemory(totalByteCount),
	);
}

function replaceByte(bytes, index, value) {
	return bytes.slice().fill(value, index, index + 1);
}

test.each([
	["an empty file", new Uint8Array(), "modelNotGguf"],
	["a saved web page", encodeUtf8("<!doctype html><title>Sign in</title>"), "modelNotGguf"],
	["GGUF version 1", replaceByte(createSampleGguf(), 4, 1), "modelFormatUnsupported"],
	["an impossible tensor count", replaceByte(createSampleGguf(), 14, 255), "modelFileCorrupt"],
	["a model without layers", createSampleGguf({ "llama.block_count": 0 }), "modelFileCorrupt"],
	["one part of a split model", createSampleGguf({ "split.count": 3 }), "modelFileSplit"],
	["a base model", createSampleGguf({ "tokenizer.chat_template": undefined }), "modelNotChat"],
	["an embedding model", createSampleGguf({ "llama.pooling_type": 3 }), "modelNotChat"],
	["a short context", createSampleGguf({ "llama.context_length": 512 }), "modelContextTooSmall"],
])("%s is refused with its cause", async (_description, bytes, expectedCode) => {
	await expect(validateBytes(bytes)).rejects.toMatchObject({ code: expectedCode });
});

test("a file cut at any offset after the magic number is refused as truncated", async () => {
	const bytes = createSampleGguf({}, 64);
	for (let byteCount = 4; byteCount < bytes.length; byteCount += 1) {
		await expect(validateBytes(bytes.subarray(0, byteCount))).rejects.toMatchObject({
			code: "modelFileTruncated",
		});
	}
});

test("a corrupt header byte never causes an unexpected error", async () => {
	const bytes = createSampleGguf({}, 64);
	await fc.assert(
		fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), (index, value) =>
			validateBytes(replaceByte(bytes, index, value)).then(
				(model) => Number.isFinite(model.requiredByteCount),
				(error) => error instanceof AppError,
			),
		),
		{ numRuns: 500 },
	);
});

test("the chat template is found after a vocabulary that spans several buffers", async () => {
	const tokens = Array.from({ length: 5_000 }, (_, index) => "x".repeat(index % 1_000));

	const model = await validateBytes(createSampleGguf({ "tokenizer.ggml.tokens": tokens }));

	expect(model.name).toBe("Sample imported model");
});

test("a model without a name gets the default name", async () => {
	const model = await validateBytes(createSampleGguf({ "general.name": undefined }));

	expect(model.name).toBe("Unnamed model");
});

test.each([
	{ memoryGb: 8, fileGb: 2, contextLength: 32_768, expected: 8_192 },
	{ memoryGb: 6, fileGb: 2, contextLength: 32_768, expected: 4_096 },
	{ memoryGb: 4, fileGb: 1.6, contextLength: 32_768, expected: 2_048 },
	{ memoryGb: 8, fileGb: 1, contextLength: 2_048, expected: 2_048 },
])(
	"a $fileGb GB model trained on $contextLength tokens gets $expected with $memoryGb GB of memory",
	async ({ memoryGb, fileGb, contextLength, expected }) => {
		const model = await validateBytes(createSampleGguf({ "llama.context_length": contextLength }), {
			byteCount: fileGb * GIGABYTE,
			totalByteCount: memoryGb * GIGABYTE,
		});

		expect(model.contextTokenCount).toBe(expected);
	},
);

test("per-layer head counts do not lower the memory estimate", async () => {
	const headCounts = new Uint32Array(16).fill(8);
	const { requiredByteCount } = await validateBytes(createSampleGguf());

	const model = await validateBytes(
		createSampleGguf({ "llama.attention.head_count_kv": headCounts }),
	);

	expect(model.requiredByteCount).toBeGreaterThanOrEqual(requiredByteCount);
});

test("a model too large for the device is refused with the required and available sizes", async () => {
	const validation = validateBytes(createSampleGguf(), { byteCount: 4.9 * GIGABYTE });

	expect(await validation.catch(getErrorMessage)).toBe(
		"This model needs 5.27 GB of memory, and this device can spare 4 GB. Choose a smaller model.",
	);
});

test.each([2, 2.9, 3.7, 6, 8, 16])(
	"the recommended size fits %d GB of memory",
	async (memoryGb) => {
		const totalByteCount = memoryGb * GIGABYTE;
		const byteCount = getRecommendedByteCount(createMemory(totalByteCount));

		const model = await validateBytes(createSampleGguf(), { byteCount, totalByteCount });

		expect(model.fileByteCount).toBe(byteCount);
	},
);
