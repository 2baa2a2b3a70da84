import { LocalModelManager } from "@/src/ai/local/local-model-manager";
import { createSharedModel } from "@/src/ai/local/shared-model";
import { Converter } from "@/src/converter/converter";
import { createNearby, type Nearby } from "@/src/nearby/nearby";
import { createObservable, type Observable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { AudioFocus } from "@/src/speech/audio-focus";
import { WriteQueue } from "@/src/stores/write-queue";
import { PassphraseLockout } from "@/src/vault/passphrase-lockout";
import type { EncryptedResult } from "./encrypted-result";
import { TaskTracker } from "./task-tracker";

/** The objects that outlive a lock. They hold neither the data key nor its plaintext. */
export interface SessionResources {
	readonly services: Services;
	readonly audioFocus: AudioFocus;
	readonly converter: Converter;
	readonly localModel: LocalModelManager;
	readonly lockout: PassphraseLockout;
	readonly nearby: Nearby;
	/** An export that ended behind the lock screen and is not shared yet. */
	readonly pendingExport: Observable<EncryptedResult | undefined>;
	readonly tasks: TaskTracker;
	readonly writeQueue: WriteQueue;
	/** True as soon as the lock screen is visible, which can be long before the key is dropped. */
	isLocked(): boolean;
}

export function createSessionResources(
	services: Services,
	isLocked: () => boolean,
): SessionResources {
	const localModel = new LocalModelManager(services);
	return {
		services,
		audioFocus: new AudioFocus(),
		converter: new Converter(services),
		localModel,
		lockout: new PassphraseLockout(services),
		nearby: createNearby(services, createSharedModel(localModel)),
		pendingExport: createObservable<EncryptedResult | undefined>(undefined),
		tasks: new TaskTracker(),
		writeQueue: new WriteQueue(services),
		isLocked,
	};
}
