import { createBody, createParagraph, createTable } from "@/dev/sample/sample-nodes";
import { createDocument, deleteDocument } from "@/src/actions/documents";
import { openDocumentAtMatch, searchVault } from "@/src/actions/vault-search";
import { createBodyFromText, getPlainText } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { createSource } from "@/src/research/source-record";
import { insertRecord } from "@/src/stores/changes";
import { expireTimeSlices } from "../support/expire-time-slices";
import { insertEntity, insertSource } from "../support/research-records";
import { corruptContent } from "../support/stored-rows";
import { createTestProject } from "../support/test-vault";

function runSearch(vault, query, options = {}) {
	const { signal } = new AbortController();
	return searchVault(vault, query, {
		cache: new WeakMap(),
		signal,
		onProgress: jest.fn(),
		...options,
	});
}

async function searchTitles(vault, query, options) {
	return (await runSearch(vault, query, options)).results.map(({ item }) => item.title);
}

test("searchVault ranks project names, then titles, then text", async () => {
	const { vault, projectId } = await createTestProject({
		name: "Café lease",
		text: "The CAFE closed.",
	});
	await createDocument(vault, projectId, "Unrelated");
	await createDocument(vault, projectId, "Cafe notes");

	expect(await searchTitles(vault, "cafe")).toEqual(["Café lease", "Cafe notes", "Untitled"]);
});

test("searchVault locates a match in a source's segment", async () => {
	const { vault, projectId } = await createTestProject();
	await insertSource({ vault, projectId }, "Agreement", ["Parties", "Dates are firm."]);

	const { results } = await runSearch(vault, "firm");

	expect(results).toMatchObject([{ passages: [{ label: "p. 2", segmentIndex: 1 }] }]);
});

test.each([
	["model", ["p. 1", "Summary"]],
	["keyPassages", ["p. 1"]],
])("with the summary method %s, searchVault reports %j", async (summaryMethod, expectedLabels) => {
	const { vault, projectId } = await createTestProject();
	const text = "Dates are firm.";
	await insertSource({ vault, projectId }, "Agreement", [text], { summary: text, summaryMethod });

	const { results } = await runSearch(vault, "firm");

	expect(results[0].passages.map(({ label }) => label)).toEqual(expectedLabels);
});

test("searchVault finds a source that has no content yet", async () => {
	const { vault, projectId } = await createTestProject();
	const source = createSource(vault.services.clock, { projectId, kind: "pdf", title: "Agreement" });
	await vault.store.commitChanges([insertRecord("sources", source)]);

	expect(await searchTitles(vault, "agreement")).toEqual(["Agreement"]);
});

test.each(["dvorak", "tom", "foreman", "evasive"])(
	"searchVault finds an entity by %s",
	async (query) => {
		const { vault, projectId } = await createTestProject();
		await insertEntity({ vault, projectId }, "Dvořák", {
			aliases: ["Tom"],
			notes: "Evasive",
			fields: { role: "Foreman" },
		});

		expect(await searchTitles(vault, query)).toEqual(["Dvořák"]);
	},
);

test("searchVault omits a document whose deletion is pending", async () => {
	const { vault, documentId } = await createTestProject({ text: "turbine" });
	await deleteDocument(vault, documentId);

	expect(await searchTitles(vault, "turbine")).toEqual([]);
});

test("searchVault counts a corrupt document and searches the others", async () => {
	const { vault, projectId } = await createTestProject({ text: "turbine" });
	await corruptContent(vault, await createDocument(vault, projectId, "Corrupt"));

	expect(await runSearch(vault, "turbine")).toMatchObject({
		results: [{ item: { title: "Untitled" } }],
		unreadableCount: 1,
	});
});

test("a second query decrypts nothing", async () => {
	const { vault, services } = await createTestProject({ text: "turbine" });
	const cache = new WeakMap();
	await runSearch(vault, "tur", { cache });
	const decryptBytes = jest.spyOn(services.cryptography, "decryptBytes");

	await runSearch(vault, "turb", { cache });

	expect(decryptBytes).not.toHaveBeenCalled();
});

test("a second query sees an edit made since the first", async () => {
	const { vault, controller } = await createTestProject({ text: "turbine" });
	const cache = new WeakMap();
	await runSearch(vault, "steam", { cache });

	await controller.applyChange((transform) => transform.insert(1, bodySchema.text("steam ")));

	expect(await searchTitles(vault, "steam", { cache })).toEqual(["Untitled"]);
});

test("searchVault writes nothing", async () => {
	const { vault, device, controller } = await createTestProject({ text: "turbine" });
	await controller.flushEdits();
	const writeFile = jest.spyOn(device.disk, "writeFile");

	await runSearch(vault, "turbine");

	expect(writeFile).not.toHaveBeenCalled();
});

test("searchVault reports results before it has finished", async () => {
	const { vault } = await createTestProject({ name: "Turbines", text: "turbine" });
	const onProgress = jest.fn();

	await runSearch(expireTimeSlices(vault), "turbine", { onProgress });

	const resultCounts = onProgress.mock.calls.map(([{ results }]) => results.length);
	expect([...new Set(resultCounts)]).toEqual([1, 2]);
});

test("searchVault reports the fraction of items that it has scanned", async () => {
	const { vault, projectId } = await createTestProject();
	for (let index = 0; index < 15; index++) await createDocument(vault, projectId, "Draft");
	const onProgress = jest.fn();

	await runSearch(expireTimeSlices(vault), "lease", { onProgress });

	const fractions = onProgress.mock.calls.map(([{ fraction }]) => fraction);
	expect([...new Set(fractions)]).toEqual([0, 0.5, 1]);
});

test("within one report interval, searchVault reports only its start and its first result", async () => {
	const { vault, projectId } = await createTestProject();
	for (let index = 0; index < 15; index++) await createDocument(vault, projectId, "Draft");
	const cache = new WeakMap();
	await runSearch(vault, "draft", { cache });
	const onProgress = jest.fn();

	await runSearch(expireTimeSlices(vault, 20), "draft", { cache, onProgress });

	expect(onProgress.mock.calls.map(([{ results }]) => results.length)).toEqual([0, 8]);
});

test("searchVault stops when its signal aborts", async () => {
	const { vault } = await createTestProject({ text: "turbine" });
	const abortController = new AbortController();
	const onProgress = jest.fn(() => abortController.abort());

	const search = runSearch(expireTimeSlices(vault), "turbine", {
		signal: abortController.signal,
		onProgress,
	});

	await expect(search).rejects.toMatchObject({ code: "aborted" });
	expect(onProgress).toHaveBeenCalledTimes(1);
});

async function selectFirstMatch(body, query) {
	const { vault, controller, documentId } = await createTestProject({ body });
	const { results } = await runSearch(vault, query);
	await openDocumentAtMatch(vault, documentId, results[0].passages[0], query);
	return controller.readState();
}

test.each([
	["a later paragraph", createBodyFromText("ﬁrst 😀\nWe met Mr Dvořák there.")],
	["a table cell", createBody([createTable([["Name"], ["Ask Mr Dvořák"]])])],
	[
		"text that a footnote interrupts",
		createBody([
			bodySchema.node(
				"paragraph",
				null,
				createParagraph("Ask Mr", "Note").content.addToEnd(bodySchema.text(" Dvořák now")),
			),
		]),
	],
])("openDocumentAtMatch selects a match in %s", async (_name, documentBody) => {
	const { body, selection } = await selectFirstMatch(documentBody, "mr dvorak");

	expect(getPlainText(body, selection)).toBe("Mr Dvořák");
});

test("openDocumentAtMatch selects the footnote that holds the match", async () => {
	const { body, selection } = await selectFirstMatch(
		createBody([createParagraph("It was late.", "See clause 19.")]),
		"clause",
	);

	expect(body.nodeAt(selection.from).type.name).toBe("footnote");
});
