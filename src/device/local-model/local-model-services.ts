import { Directory, Paths } from "expo-file-system";
import type { LocalModelServices } from "@/src/services/local-model";
import { deviceMemory } from "./device-memory";
import { createLlamaRuntime } from "./llama-runtime";
import { createModelFiles } from "./model-files";
import { createSystemModel } from "./system-model";

export function createLocalModelServices(): LocalModelServices {
	const directory = new Directory(Paths.document, "models");
	return {
		systemModel: createSystemModel(),
		runtime: createLlamaRuntime(directory),
		files: createModelFiles(directory),
		memory: deviceMemory,
	};
}
