import { allowTerm, cancelOutboundText } from "@/src/actions/outbound-review";
import { updateSettings } from "@/src/actions/settings";
import { copyWebSearch, startWebSearch } from "@/src/actions/web-search";
import { setSearchPaused } from "@/src/actions/web-search-guard";
import { getSearchTarget } from "@/src/network/search/search-target";
import { addProtectedEntity, loadCrossings } from "../network/gateway-fixture";
import { createSearchProject, reviewSearch, runSearch } from "./web-search-fixture";

test("results become cited notes, with the best one newest", async () => {
	const app = await createSearchProject();

	const { sourceIds } = await runSearch(app, "late delivery");

	expect(app.vault.store.getRecords("sources", app.projectId).at(-1)).toMatchObject({
		id: sourceIds[0],
		kind: "note",
		title: "Late delivery: an overview",
		origin: "https://reference.example.org/late-delivery",
		publicationDate: "2026-03-12",
	});
});

test("a search logs its query and a summary of its results", async () => {
	const app = await createSearchProject();

	await runSearch(app, "late delivery");

	expect(await loadCrossings(app)).toMatchObject([
		{ direction: "out", destination: "search.example.org", payload: "late delivery" },
		{ direction: "in", preview: expect.stringMatching(/^3 results: Late delivery: an overview; /) },
	]);
});

test("a term allowed for the project is sent without being kept again", async () => {
	const app = await createSearchProject();
	await addProtectedEntity(app, "Dana Okafor");
	await allowTerm(app.vault, app.projectId, "Okafor");

	expect(await runSearch(app, "Okafor surname origin")).toMatchObject({ state: "done" });
});

test.each([
	["Harlow Mills recall", ["blocked"]],
	["turbine recall", []],
])("cancelling %j logs %j", async (text, expectedResults) => {
	const app = await createSearchProject();
	await addProtectedEntity(app, "Harlow Mills");
	const outbound = { projectId: app.projectId, text, isEdited: false, keptTermKeys: [] };

	await cancelOutboundText(app.vault, outbound, getSearchTarget(app.serviceUrl));

	expect((await loadCrossings(app)).map(({ screenResult }) => screenResult)).toEqual(
		expectedResults,
	);
});

test("a query copied for the browser is logged", async () => {
	const app = await createSearchProject();

	await copyWebSearch(app.vault, await reviewSearch(app, "late delivery"));

	expect(app.device.systemUi.copyText).toHaveBeenCalledWith("late delivery");
	expect(await loadCrossings(app)).toMatchObject([
		{ destination: "Clipboard", payload: "late delivery" },
	]);
});

test("a query is not copied if its Crossing cannot be stored", async () => {
	const app = await createSearchProject();
	const search = await reviewSearch(app, "late delivery");
	app.device.conditions.setActive("diskFull", true);

	await expect(copyWebSearch(app.vault, search)).rejects.toMatchObject({ code: "storageFull" });

	expect(app.device.systemUi.copyText).not.toHaveBeenCalled();
});

describe("a seventh related search", () => {
	async function runSixSearches() {
		const app = await createSearchProject();
		for (const index of [1, 2, 3, 4, 5, 6]) await runSearch(app, `contract clause ${index}`);
		return app;
	}

	test("is refused without consent", async () => {
		const app = await runSixSearches();

		await expect(runSearch(app, "contracts")).rejects.toMatchObject({ code: "searchGuardWarning" });
	});

	test("is sent with consent", async () => {
		const app = await runSixSearches();

		expect((await runSearch(app, "contracts", { hasGuardConsent: true })).state).toBe("done");
	});
});

test("a paused project refuses a search", async () => {
	const app = await createSearchProject();
	await setSearchPaused(app.vault, app.projectId, true);

	await expect(runSearch(app, "waiver")).rejects.toMatchObject({ code: "searchPaused" });
});

test("a resumed project searches again", async () => {
	const app = await createSearchProject();
	await setSearchPaused(app.vault, app.projectId, true);

	await setSearchPaused(app.vault, app.projectId, false);

	expect((await runSearch(app, "waiver")).state).toBe("done");
});

test("a search cannot start while research is kept on the device", async () => {
	const { vault, projectId } = await createSearchProject();
	await updateSettings(vault, { keepResearchLocal: true });

	await expect(startWebSearch(vault, projectId, "waiver")).rejects.toMatchObject({
		code: "researchKeptLocal",
	});
});
