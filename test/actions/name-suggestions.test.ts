import { createBody, createParagraph } from "@/dev/sample/sample-nodes";
import {
	dismissSuggestion,
	loadNameSuggestions,
	restoreSuggestion,
} from "@/src/actions/name-suggestions";
import { protectUnlistedName } from "@/src/actions/unlisted-names";
import { corruptCiphertext } from "../support/test-records";
import { addTestProject, createTestProject, restartAndUnlock } from "../support/test-vault";

const TEXT = "We telephoned Dana Okafor on Monday.";

function loadSuggestions({ vault, projectId }) {
	return loadNameSuggestions(vault, projectId, new AbortController().signal);
}

async function loadNames(app) {
	return (await loadSuggestions(app)).suggestions.map(({ name }) => name);
}

test("a suggestion quotes its first mention", async () => {
	const app = await createTestProject({ text: `Background\n${TEXT}` });

	expect((await loadSuggestions(app)).suggestions).toMatchObject([
		{ name: "Dana Okafor", excerpt: { text: TEXT, matches: [{ start: 14, end: 25 }] } },
	]);
});

test("a name in a footnote is suggested", async () => {
	const app = await createTestProject({
		body: createBody([createParagraph("It was late.", TEXT)]),
	});

	expect(await loadNames(app)).toEqual(["Dana Okafor"]);
});

test("a surname many pages after the full name counts as the same person", async () => {
	const filler = "The delivery was late.\n".repeat(500);
	const app = await createTestProject({ text: `${TEXT}\n${filler}Later, Ms Okafor objected.` });

	expect((await loadSuggestions(app)).suggestions).toMatchObject([
		{ name: "Dana Okafor", count: 2 },
	]);
});

test("a protected name is no longer suggested", async () => {
	const app = await createTestProject({ text: TEXT });
	const { suggestions } = await loadSuggestions(app);

	await protectUnlistedName(app.vault, app.projectId, suggestions[0]);

	expect(await loadNames(app)).toEqual([]);
});

test("a dismissed name stays dismissed after a restart", async () => {
	const { vault, device, projectId } = await createTestProject({ text: TEXT });

	await dismissSuggestion(vault, projectId, "Dana Okafor");

	expect(await loadNames({ ...(await restartAndUnlock(device)), projectId })).toEqual([]);
});

test("a name dismissed in one project is still suggested in another", async () => {
	const { vault, projectId } = await createTestProject({ text: TEXT });
	const otherProject = await addTestProject(vault, { text: TEXT });

	await dismissSuggestion(vault, projectId, "Dana Okafor");

	expect(await loadNames({ vault, ...otherProject })).toEqual(["Dana Okafor"]);
});

test("restoreSuggestion undoes a dismissal", async () => {
	const app = await createTestProject({ text: TEXT });
	const dismissalId = await dismissSuggestion(app.vault, app.projectId, "Dana Okafor");

	await restoreSuggestion(app.vault, dismissalId);

	expect(await loadNames(app)).toEqual(["Dana Okafor"]);
});

test("an unchanged document is not read again", async () => {
	const app = await createTestProject({ text: TEXT });
	await loadSuggestions(app);
	const loadContent = jest.spyOn(app.vault.store, "loadContent");

	await loadSuggestions(app);

	expect(loadContent).not.toHaveBeenCalled();
});

test("an edited document is scanned again", async () => {
	const app = await createTestProject({ text: "It was late." });
	await loadSuggestions(app);

	await app.controller.applyChange((transform) => transform.insert(0, createParagraph(TEXT)));

	expect(await loadNames(app)).toEqual(["Dana Okafor"]);
});

test("an unreadable document is reported", async () => {
	const app = await createTestProject({ text: TEXT });
	await corruptCiphertext(app.services.database, "contents", app.documentId);

	expect(await loadSuggestions(app)).toEqual({ suggestions: [], unreadableCount: 1 });
});
