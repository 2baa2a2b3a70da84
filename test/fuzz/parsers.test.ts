import fc from "fast-check";
import { AppError } from "@/src/services/app-error";
import { createMutationArbitrary } from "./arbitrary-mutation";
import { FILE_TARGETS } from "./file-targets";
import { NETWORK_TARGETS } from "./network-targets";
import { RECORD_TARGETS } from "./record-targets";
import { WEBVIEW_TARGETS } from "./webview-targets";

const INPUT_COUNT = Number(process.env.FUZZ_INPUT_COUNT ?? 150);
const INPUT_TIMEOUT_MS = 10_000;
const TEST_TIMEOUT_MS = 60_000 + 20 * INPUT_COUNT;

/**
 * For an authenticated format, `parseInput` first encrypts its argument or adds the checksum, because
 * a mutation of the stored bytes would never reach the parser.
 */
const TARGET_FACTORIES = {
	...RECORD_TARGETS,
	...FILE_TARGETS,
	...NETWORK_TARGETS,
	...WEBVIEW_TARGETS,
};

describe.each(Object.entries(TARGET_FACTORIES))("%s", (_name, createTarget) => {
	let target: { validInput: string | Uint8Array; parseInput(bytes: Buffer): unknown };
	beforeAll(async () => {
		target = await createTarget();
	});

	test("the valid input gives a result", async () => {
		expect(await target.parseInput(Buffer.from(target.validInput))).toBeDefined();
	});

	test(
		`each of ${INPUT_COUNT} mutations gives a result or an AppError`,
		async () => {
			// Nearly every input throws, and capturing the stacks would take most of the time.
			jest.replaceProperty(Error, "stackTraceLimit", 1);
			const mutations = createMutationArbitrary(target.validInput);
			const property = fc.asyncProperty(mutations, async (bytes) => {
				try {
					await target.parseInput(bytes);
				} catch (error) {
					if (!(error instanceof AppError)) throw error;
				}
			});

			await fc.assert(property, { seed: 1, numRuns: INPUT_COUNT, timeout: INPUT_TIMEOUT_MS });
		},
		TEST_TIMEOUT_MS,
	);
});
