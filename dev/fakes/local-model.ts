import { AppError } from "@/src/services/app-error";
import { GIGABYTE } from "@/src/services/byte-count";
import type { LoadedModel, LocalModelServices } from "@/src/services/local-model";
import type { FakeDevice } from "./fake-device";
import { createFakeModelFiles } from "./local-model-files";
import { createFakeTextGenerator, type GenerateText } from "./text-generator";

const CHARACTERS_PER_TOKEN = 4;

/** The `noModel` condition removes the system model. An imported model gives sample replies too. */
export function createFakeLocalModel(device: FakeDevice): LocalModelServices {
	const { conditions, disk } = device;
	const generateText = createFakeTextGenerator(device);
	const files = createFakeModelFiles(disk, conditions);
	return {
		systemModel: {
			getInfo: () =>
				conditions.isActive("noModel")
					? undefined
					: { name: "Sample model", contextTokenCount: 4_096 },
			subscribeToInfo: conditions.activeNames.subscribe,
			generateText,
		},
		runtime: {
			loadModel: async (fileName) => {
				const hasFile = (await files.listFiles()).some(({ name }) => name === fileName);
				if (!hasFile) throw new AppError("modelLoadFailed", `${fileName} does not exist`);
				return createFakeLoadedModel(generateText);
			},
		},
		files,
		memory: { getTotalByteCount: () => 8 * GIGABYTE, getAvailableByteCount: () => 4 * GIGABYTE },
	};
}

function createFakeLoadedModel(generateText: GenerateText): LoadedModel {
	let isReleased = false;
	return {
		countTokens: async (text) => Math.ceil(text.length / CHARACTERS_PER_TOKEN),
		generateText: (request) =>
			generateText({
				...request,
				onTextDelta: (textDelta) => {
					if (isReleased) throw new AppError("modelUnavailable", "the fake model was released");
					request.onTextDelta(textDelta);
				},
			}),
		// Sample replies depend on the request alone, so there is no cache.
		clearCache: async () => undefined,
		release: async () => {
			isReleased = true;
		},
	};
}
