import type { LocalModelServices } from "@/src/services/local-model";
import { createSystemModel } from "./system-model";

export function createLocalModelServices(): LocalModelServices {
	return { systemModel: createSystemModel() };
}
