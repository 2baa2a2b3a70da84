import { createSampleGguf } from "@/dev/fakes/local-model-gguf";
import { importModel } from "@/src/actions/local-model";
import { createTestVault } from "../../support/test-vault";
import { createRequest } from "./test-request";

export const IMPORTED_MODEL_NAME = "Sample imported model";

export function importBytes({ device, vault }, bytes = createSampleGguf()) {
	device.chooseFile.mockResolvedValueOnce({ name: "model.gguf", bytes });
	return importModel(vault);
}

export function getTestRoute({ vault }, options = {}) {
	return vault.localModel.getRoute({ projectId: "project-a", priority: "interactive", ...options });
}

export async function getActiveModelName(app) {
	return (await getTestRoute(app))?.providerName;
}

export async function generateReply(app, routeOptions = {}, request = createRequest()) {
	return (await getTestRoute(app, routeOptions)).generateText(request);
}

/** Lists the stored models, any partial copy and the document picker's copies. */
export async function listModelPaths({ device }) {
	return (await device.disk.listPaths()).filter((path) => /^(models|temporary)\//.test(path));
}

/** Imports a model. `loadedModels` receives each instance loaded afterwards, with spies. */
export async function createVaultWithModel() {
	const app = await createTestVault();
	await importBytes(app);
	const { runtime } = app.services.localModel;
	const { loadModel } = runtime;
	const loadedModels = [];
	jest.spyOn(runtime, "loadModel").mockImplementation(async (fileName, contextTokenCount) => {
		const loadedModel = await loadModel(fileName, contextTokenCount);
		jest.spyOn(loadedModel, "clearCache");
		jest.spyOn(loadedModel, "generateText");
		jest.spyOn(loadedModel, "release");
		loadedModels.push(loadedModel);
		return loadedModel;
	});
	return { ...app, loadedModels };
}

/** `pauseExecution` resolves `reached`, then blocks until `resumeExecution` is called. */
function createBreakpoint() {
	let markReached: () => void;
	let resumeExecution: () => void;
	const reached = new Promise<void>((resolve) => {
		markReached = resolve;
	});
	const resumed = new Promise<void>((resolve) => {
		resumeExecution = resolve;
	});
	async function pauseExecution() {
		markReached();
		await resumed;
	}
	return { reached, pauseExecution, resumeExecution };
}

/** Blocks the fake model before its next token. */
export function pauseNextToken({ device }) {
	const breakpoint = createBreakpoint();
	device.waitForToken.mockImplementationOnce(breakpoint.pauseExecution);
	return breakpoint;
}

/** Blocks the next import at its first write. */
export function pauseNextCopy({ services }) {
	const breakpoint = createBreakpoint();
	const { files } = services.localModel;
	const { createFile } = files;
	jest.spyOn(files, "createFile").mockImplementationOnce(async (fileName) => {
		const writer = await createFile(fileName);
		return {
			...writer,
			writeBytes: (bytes) => breakpoint.pauseExecution().then(() => writer.writeBytes(bytes)),
		};
	});
	return breakpoint;
}
