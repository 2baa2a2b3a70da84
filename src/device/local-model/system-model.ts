import { AppError } from "@/src/services/app-error";
import type { SystemModel } from "@/src/services/local-model";

/** Android's system model reports usage to Google, so Carrel treats it as absent. */
export function createSystemModel(): SystemModel {
	return {
		getInfo: () => undefined,
		subscribeToInfo: () => () => undefined,
		generateText: () =>
			Promise.reject(new AppError("noPermittedModel", "this platform has no system model")),
	};
}
