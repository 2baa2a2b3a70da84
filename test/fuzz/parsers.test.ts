import fc from "fast-check";
import { ANTHROPIC_API } from "@/src/ai/cloud/anthropic-api";
import { OLLAMA_API } from "@/src/ai/cloud/ollama-api";
import { OPENAI_API } from "@/src/ai/cloud/openai-api";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { loadVersionBody } from "@/src/editor/versions";
import { clientHelloSchema, replyEventSchema } from "@/src/nearby/messages";
import { AppError } from "@/src/services/app-error";
import { RecordReader } from "@/src/stores/record-reader";
import { createMutationArbitrary } from "./arbitrary-mutation";
import {
	createArchiveContentTarget,
	createArchiveFileTarget,
	createConverterMessageTarget,
	createEditorMessageTarget,
	createKeyFileTarget,
	createNearbyFrameTarget,
	createPackTarget,
	createRowTarget,
	createStreamTarget,
} from "./fuzz-targets";

const INPUT_COUNT = Number(process.env.FUZZ_INPUT_COUNT ?? 150);
const INPUT_TIMEOUT_MS = 10_000;
const TEST_TIMEOUT_MS = 60_000 + 20 * INPUT_COUNT;

const readDocument = ({ services, cipher }, id) =>
	new RecordReader(services.database, cipher).readRecord("documents", id);
const loadBody = ({ store }, id) => loadDocumentBody(store, id);
const loadVersion = ({ store }, id) => loadVersionBody(store, id);

const TARGET_FACTORIES = {
	record: () => createRowTarget("documents", "record", "documentId", readDocument),
	"document body": () => createRowTarget("documents", "content", "documentId", loadBody),
	"full Version": () => createRowTarget("versions", "content", "snapshotId", loadVersion),
	"delta Version": () => createRowTarget("versions", "content", "deltaId", loadVersion),
	"archive file": createArchiveFileTarget,
	"archive plaintext": createArchiveContentTarget,
	pack: createPackTarget,
	"key file": createKeyFileTarget,
	"nearby hello": () =>
		createNearbyFrameTarget(clientHelloSchema, {
			version: 1,
			purpose: "session",
			publicKey: "a".repeat(64),
			keyTag: "b".repeat(64),
		}),
	"nearby reply": () =>
		createNearbyFrameTarget(replyEventSchema, { type: "done", text: "Café", isTruncated: false }),
	"OpenAI stream": () =>
		createStreamTarget(OPENAI_API, [
			'{"choices":[{"delta":{"content":"Café"},"finish_reason":null}]}',
			"[DONE]",
		]),
	"Anthropic stream": () =>
		createStreamTarget(ANTHROPIC_API, [
			'{"type":"content_block_delta","delta":{"type":"text_delta","text":"Café"}}',
			'{"type":"message_stop"}',
		]),
	"Ollama stream": () =>
		createStreamTarget(OLLAMA_API, [
			'{"message":{"content":"Café"},"done":false}',
			'{"done":true}',
		]),
	"editor message": createEditorMessageTarget,
	"converter read": () =>
		createConverterMessageTarget({ type: "readInput", offset: 0, byteCount: 3 }),
	"converter write": () => createConverterMessageTarget({ type: "writeOutput", base64: "UERG" }),
};

test.each(Object.entries(TARGET_FACTORIES))(
	"a mutated %s gives a result or an AppError",
	async (_name, createTarget) => {
		const { validInput, parseInput } = await createTarget();
		await expect(Promise.resolve(parseInput(Buffer.from(validInput)))).resolves.toBeDefined();

		const property = fc.asyncProperty(createMutationArbitrary(validInput), async (bytes) => {
			try {
				await parseInput(bytes);
			} catch (error) {
				if (!(error instanceof AppError)) throw error;
			}
		});

		await fc.assert(property, { seed: 1, numRuns: INPUT_COUNT, timeout: INPUT_TIMEOUT_MS });
	},
	TEST_TIMEOUT_MS,
);
