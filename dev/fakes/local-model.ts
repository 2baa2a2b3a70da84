import type { LocalModelServices } from "@/src/services/local-model";
import type { FakeDevice } from "./fake-device";
import { createFakeTextGenerator } from "./text-generator";

export function createFakeLocalModel({ conditions, waitForToken }: FakeDevice): LocalModelServices {
	return {
		systemModel: {
			getInfo: () =>
				conditions.isActive("noModel")
					? undefined
					: { name: "Sample model", contextTokenCount: 4_096 },
			generateText: createFakeTextGenerator(conditions, waitForToken),
		},
	};
}
