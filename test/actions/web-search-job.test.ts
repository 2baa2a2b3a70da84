import { deleteWebSearch } from "@/src/actions/web-search";
import { setSearchPaused } from "@/src/actions/web-search-guard";
import { saveSearchService } from "@/src/actions/web-search-service";
import {
	addProtectedEntity,
	keepProjectResearchLocal,
	keepVaultResearchLocal,
	loadCrossings,
} from "../network/gateway-fixture";
import { restartAndUnlock } from "../support/test-vault";
import { createSearchProject, runSearch } from "./web-search-fixture";

async function queueSearch(text, options = {}) {
	const app = await createSearchProject();
	app.device.conditions.setActive("offline", true);
	return { ...app, requestId: (await runSearch(app, text, options)).id };
}

async function restoreConnection({ device, vault, requestId }) {
	device.conditions.setActive("offline", false);
	await vault.jobs.waitUntilIdle();
	return vault.store.getRecord("searchRequests", requestId);
}

test("a queued search is sent after a restart", async () => {
	const app = await queueSearch("late delivery");
	await app.session.lockVault();

	const request = await restoreConnection({ ...app, ...(await restartAndUnlock(app.device)) });

	expect(request.state).toBe("done");
});

test("a queued search is blocked by a name protected since", async () => {
	const app = await queueSearch("Harlow Mills recall");
	await addProtectedEntity(app, "Harlow Mills");

	const request = await restoreConnection(app);

	expect(request).toMatchObject({ state: "failed", error: { code: "protectedTermFound" } });
	expect(await loadCrossings(app)).toMatchObject([{ screenResult: "blocked" }]);
});

test("a term kept once stays kept in the queue", async () => {
	const app = await queueSearch("Okafor surname", { keptTermKeys: ["okafor"] });
	await addProtectedEntity(app, "Dana Okafor");

	expect((await restoreConnection(app)).state).toBe("done");
});

test.each([
	["the global switch", "researchKeptLocal", keepVaultResearchLocal],
	["the project's switch", "researchKeptLocal", keepProjectResearchLocal],
	["a pause", "searchPaused", ({ vault, projectId }) => setSearchPaused(vault, projectId, true)],
	["a removed address", "searchServiceChanged", ({ vault }) => saveSearchService(vault, "")],
])("%s refuses a queued search without a Crossing", async (_cause, code, applyCause) => {
	const app = await queueSearch("late delivery");
	await applyCause(app);

	expect((await restoreConnection(app)).error.code).toBe(code);
	expect(await loadCrossings(app)).toEqual([]);
});

test("a deleted search is never sent", async () => {
	const app = await queueSearch("late delivery");
	await deleteWebSearch(app.vault, app.requestId);

	await restoreConnection(app);

	expect(await loadCrossings(app)).toEqual([]);
});

test("searches that finish together save each page once", async () => {
	const app = await queueSearch("late delivery");
	await runSearch(app, "Late delivery");

	await restoreConnection(app);

	expect(await app.vault.store.listRecordIds("sources", app.projectId)).toHaveLength(3);
});
