import { createSampleGguf } from "@/dev/fakes/local-model-gguf";
import { cancelModelImport } from "@/src/actions/local-model";
import { AppError } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import { PASSPHRASE } from "../../support/test-device";
import { createTestVault, restartAndUnlock } from "../../support/test-vault";
import { waitUntil } from "../../support/wait-until";
import {
	createVaultWithModel,
	getActiveModelName,
	IMPORTED_MODEL_NAME,
	importBytes,
	listModelPaths,
	pauseNextCopy,
	pauseNextToken,
} from "./test-model";

const SECOND_MODEL = createSampleGguf({ "general.name": "Second model" });

function getImportState({ vault }) {
	return vault.localModel.importer.state.getValue();
}

test("a file of several chunks is copied byte for byte", async () => {
	const app = await createTestVault();
	const bytes = createSampleGguf({}, 9 * MEGABYTE).fill(7, 5 * MEGABYTE);

	await importBytes(app, bytes);

	expect(Buffer.compare(await app.device.disk.readFile("models/1.gguf"), bytes)).toBe(0);
});

test("an import reports each phase and the bytes copied", async () => {
	const app = await createTestVault();
	const states = [];
	app.vault.localModel.importer.state.subscribe(() => states.push(getImportState(app)));

	await importBytes(app, createSampleGguf({}, 5 * MEGABYTE));

	expect(states).toMatchObject([
		{ status: "validating" },
		{ status: "copying", copiedByteCount: 0 },
		{ status: "copying", copiedByteCount: 4 * 1024 * 1024 },
		{ status: "testing" },
		{ status: "idle" },
	]);
});

test("replacing a model leaves only the new file", async () => {
	const app = await createVaultWithModel();

	await importBytes(app, SECOND_MODEL);

	expect(await getActiveModelName(app)).toBe("Second model");
	expect(await listModelPaths(app)).toEqual(["models/2.gguf"]);
});

test.each([
	["modelFileTruncated", SECOND_MODEL.subarray(0, -1), () => undefined],
	[
		"modelStorageLow",
		SECOND_MODEL,
		({ files }) => jest.spyOn(files, "getFreeByteCount").mockResolvedValue(0),
	],
	[
		"modelTooLarge",
		SECOND_MODEL,
		({ memory }) => jest.spyOn(memory, "getTotalByteCount").mockReturnValue(MEGABYTE),
	],
	[
		"modelMemoryLow",
		SECOND_MODEL,
		({ memory }) => jest.spyOn(memory, "getAvailableByteCount").mockReturnValue(MEGABYTE),
	],
])("%s is reported before anything is copied", async (code, bytes, injectFault) => {
	const app = await createTestVault();
	const createFile = jest.spyOn(app.services.localModel.files, "createFile");
	injectFault(app.services.localModel);

	await importBytes(app, bytes);

	expect(getImportState(app)).toMatchObject({ status: "failed", failure: { code } });
	expect(createFile).not.toHaveBeenCalled();
});

describe.each([
	{
		event: "cancelling the copy",
		pauseImport: pauseNextCopy,
		interruptImport: ({ vault }) => cancelModelImport(vault),
		expectedState: { status: "idle" },
	},
	{
		event: "cancelling the test run",
		pauseImport: pauseNextToken,
		interruptImport: ({ vault }) => cancelModelImport(vault),
		expectedState: { status: "idle" },
	},
	{
		event: "a full disk",
		pauseImport: pauseNextCopy,
		interruptImport: ({ device }) => device.conditions.setActive("diskFull", true),
		expectedState: { failure: { code: "storageFull" } },
	},
	{
		event: "a failed load",
		pauseImport: pauseNextCopy,
		interruptImport: ({ services }) =>
			services.localModel.runtime.loadModel.mockRejectedValueOnce(
				new AppError("modelLoadFailed", "unknown architecture"),
			),
		expectedState: { failure: { code: "modelLoadFailed" } },
	},
])("an import that ends by $event", ({ pauseImport, interruptImport, expectedState }) => {
	async function runInterruptedImport() {
		const app = await createVaultWithModel();
		const breakpoint = pauseImport(app);
		const importing = importBytes(app, SECOND_MODEL);
		await breakpoint.reached;
		interruptImport(app);
		breakpoint.resumeExecution();
		await importing;
		return app;
	}

	test("reports its outcome", async () => {
		expect(getImportState(await runInterruptedImport())).toMatchObject(expectedState);
	});

	test("keeps the previous model active", async () => {
		expect(await getActiveModelName(await runInterruptedImport())).toBe(IMPORTED_MODEL_NAME);
	});

	test("leaves no partial file", async () => {
		expect(await listModelPaths(await runInterruptedImport())).toEqual(["models/1.gguf"]);
	});
});

test("a crash while the new model is tested keeps the previous model", async () => {
	const app = await createVaultWithModel();
	const breakpoint = pauseNextToken(app);
	void importBytes(app, SECOND_MODEL);
	await breakpoint.reached;

	const restartedApp = await restartAndUnlock(app.device);

	expect(await getActiveModelName(restartedApp)).toBe(IMPORTED_MODEL_NAME);
	expect(await listModelPaths(app)).toEqual(["models/1.gguf"]);
});

test("a crash before the replaced model is deleted keeps the new model", async () => {
	const app = await createTestVault();
	await app.device.disk.writeFile("models/9.gguf", createSampleGguf());
	await app.device.disk.writeFile("models/10.gguf", SECOND_MODEL);

	const restartedApp = await restartAndUnlock(app.device);

	expect(await getActiveModelName(restartedApp)).toBe("Second model");
	expect(await listModelPaths(app)).toEqual(["models/10.gguf"]);
});

test("an import finishes after an auto-lock", async () => {
	const app = await createTestVault();
	const breakpoint = pauseNextCopy(app);
	const importing = importBytes(app);
	await breakpoint.reached;

	app.device.clock.advanceTime(5 * 60_000);
	await waitUntil(() => app.session.state.getValue().status === "locked");
	breakpoint.resumeExecution();
	await importing;

	const vault = await app.session.unlockWithPassphrase(PASSPHRASE);
	expect(await getActiveModelName({ vault })).toBe(IMPORTED_MODEL_NAME);
});
