import { createSampleGguf } from "@/dev/fakes/local-model-gguf";
import { removeModel, selectModel } from "@/src/actions/local-model";
import { createTestVault, restartAndUnlock } from "../../support/test-vault";
import {
	createVaultWithModel,
	getActiveModelName,
	IMPORTED_MODEL_NAME,
	listModelPaths,
} from "./test-model";

test("a device without either kind of model has no route", async () => {
	const app = await createTestVault();

	app.device.conditions.setActive("noModel", true);

	expect(await getActiveModelName(app)).toBeUndefined();
});

test("an imported model is in use after a restart", async () => {
	const { device } = await createVaultWithModel();

	expect(await getActiveModelName(await restartAndUnlock(device))).toBe(IMPORTED_MODEL_NAME);
});

test("the choice of the system model survives a restart", async () => {
	const { device, vault } = await createVaultWithModel();

	await selectModel(vault, "system");

	expect(await getActiveModelName(await restartAndUnlock(device))).toBe("Sample model");
});

test("the imported model becomes active when the chosen system model is turned off", async () => {
	const app = await createVaultWithModel();
	await selectModel(app.vault, "system");

	app.device.conditions.setActive("noModel", true);

	expect(await getActiveModelName(app)).toBe(IMPORTED_MODEL_NAME);
});

test("a corrupt stored model is reported", async () => {
	const app = await createVaultWithModel();
	await app.device.disk.writeFile("models/1.gguf", createSampleGguf().subarray(0, 100));

	const { vault } = await restartAndUnlock(app.device);

	const { storedFileFailure } = await vault.localModel.catalog.loadStatus();
	expect(storedFileFailure.code).toBe("modelFileTruncated");
});

test("a corrupt stored model is not deleted", async () => {
	const app = await createVaultWithModel();
	await app.device.disk.writeFile("models/1.gguf", createSampleGguf().subarray(0, 100));

	const { vault } = await restartAndUnlock(app.device);

	await vault.localModel.catalog.loadStatus();
	expect(await listModelPaths(app)).toEqual(["models/1.gguf"]);
});

test("removing the model returns to the system model", async () => {
	const app = await createVaultWithModel();

	await removeModel(app.vault);

	expect(await getActiveModelName(app)).toBe("Sample model");
});

test("removing the model deletes its file", async () => {
	const app = await createVaultWithModel();

	await removeModel(app.vault);

	expect(await listModelPaths(app)).toEqual([]);
});
