import { Mutex } from "async-mutex";
import { throwIfAborted } from "@/src/services/app-error";
import type { ModelRoute } from "@/src/services/model-route";
import type { Services } from "@/src/services/services";
import { encodeUtf8 } from "@/src/services/text-encoding";

const QUEUE_PRIORITIES = { background: 0, interactive: 1 };

interface LocalRouteOptions {
	/** The project whose text the route will receive. */
	readonly projectId: string;
	readonly priority: keyof typeof QUEUE_PRIORITIES;
}

/** Owns the on-device model and the queue that all calls to it share. It outlives a lock. */
export class LocalModelManager {
	private readonly queue = new Mutex();

	constructor(private readonly services: Services) {}

	/** Returns `undefined` if this device has no model. It loads nothing until the route is used. */
	async getRoute({ priority }: LocalRouteOptions): Promise<ModelRoute | undefined> {
		const { systemModel } = this.services.localModel;
		const info = systemModel.getInfo();
		if (!info) return undefined;
		return {
			kind: "local",
			providerName: info.name,
			contextTokenCount: info.contextTokenCount,
			countTokens: async (text) => Math.ceil(encodeUtf8(text).length / 3),
			generateText: (request) =>
				this.queue.runExclusive(
					() => {
						throwIfAborted(request.signal);
						return systemModel.generateText(request);
					},
					{ priority: QUEUE_PRIORITIES[priority] },
				),
		};
	}

	/** Frees the model and its cache, which holds prompt text. */
	releaseModel(): Promise<void> {
		return this.queue.waitForUnlock();
	}
}
