import { startProjectDeletion } from "@/src/actions/project-deletion-job";
import { searchVault } from "@/src/actions/vault-search";
import { AppError } from "@/src/services/app-error";
import { getSettings } from "@/src/stores/settings";
import { ROOT_ID } from "@/src/stores/tables";
import { createTestProject, restartAndUnlock } from "../support/test-vault";

async function listRemainingIds({ jobs, store }) {
	await jobs.waitUntilIdle();
	return store.listRecordIds("projects", ROOT_ID);
}

/** Starts a deletion whose erasure never ends. */
async function createPendingDeletion() {
	const app = await createTestProject({ text: "The turbine was late." });
	jest.spyOn(app.vault.store, "commitDeletion").mockReturnValue(new Promise(() => undefined));
	await startProjectDeletion(app.vault, app.projectId);
	return app;
}

test("the job erases the project", async () => {
	const { vault, projectId } = await createTestProject();

	await startProjectDeletion(vault, projectId);

	expect(await listRemainingIds(vault)).toEqual([]);
});

test("a project stops being the active one before it is erased", async () => {
	const { vault } = await createPendingDeletion();

	expect(getSettings(vault.store).activeProjectId).toBeNull();
});

test("a search omits a project that is not erased yet", async () => {
	const { vault } = await createPendingDeletion();
	const options = {
		cache: new WeakMap(),
		signal: new AbortController().signal,
		onProgress: jest.fn(),
	};

	expect((await searchVault(vault, "turbine", options)).results).toEqual([]);
});

test("a deletion that a crash interrupted is finished after the next unlock", async () => {
	const { device } = await createPendingDeletion();

	const { vault } = await restartAndUnlock(device);

	expect(await listRemainingIds(vault)).toEqual([]);
});

test("a project is still erased if the job fails", async () => {
	const { vault, projectId } = await createTestProject();
	jest
		.spyOn(vault.store, "commitDeletion")
		.mockRejectedValue(new AppError("storageFull", "disk is full"));

	await startProjectDeletion(vault, projectId);

	expect(await listRemainingIds(vault)).toEqual([]);
});
