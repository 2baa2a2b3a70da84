import { allowTerm } from "@/src/actions/outbound-review";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import { loadTermIndex } from "@/src/screening/term-index-cache";
import { updateRecord } from "@/src/stores/changes";
import { addProtectedEntity } from "../network/gateway-fixture";
import { addTestProject, createTestProject } from "../support/test-vault";

function loadIndex({ vault, projectId }) {
	return loadTermIndex(vault, projectId);
}

async function createIndexedProject() {
	const app = await createTestProject();
	const entity = await addProtectedEntity(app, "Dana Okafor");
	return { ...app, entity, index: await loadIndex(app) };
}

/** Uses up the first time slice, and runs `interruptLoad` during the pause. */
function loadInterruptedIndex({ vault: { store }, projectId }, interruptLoad) {
	const clock = {
		getTime: () => 0,
		getMonotonicTime: jest.fn(() => 1_000).mockReturnValueOnce(0),
		startTimer: (callback) => interruptLoad().then(callback),
	};
	return loadTermIndex({ store, services: { clock } }, projectId);
}

test("the term index is reused while no entity changes", async () => {
	const app = await createIndexedProject();

	expect(await loadIndex(app)).toBe(app.index);
});

test.each([
	["a new entity", (app) => addProtectedEntity(app, "Priya Raman"), 1],
	["an allowed term", ({ vault, projectId }) => allowTerm(vault, projectId, "Dana"), 0],
])("after %s, no unchanged entity's terms are derived again", async (_, change, expectedCount) => {
	const app = await createIndexedProject();
	const oldTerms = new Set(app.index.trie.descendantEntries.map(({ term }) => term));

	await change(app);
	const { trie } = await loadIndex(app);

	const newEntries = trie.descendantEntries.filter(({ term }) => !oldTerms.has(term));
	expect(new Set(newEntries.map(({ entity }) => entity)).size).toBe(expectedCount);
});

test("an edited entity is matched by its new name", async () => {
	const app = await createIndexedProject();

	await app.vault.store.commitChanges([
		updateRecord("entities", app.entity.id, { name: "Priya Raman" }),
	]);

	expect(matchProtectedTerms(await loadIndex(app), "Dana Okafor or Priya Raman")).toMatchObject([
		{ text: "Priya Raman", certainty: "exact" },
	]);
});

test("an entity that another project indexed first is exact in its own project", async () => {
	const app = await createTestProject();
	await addProtectedEntity(app, "Dana Okafor");

	await loadIndex({ ...app, ...(await addTestProject(app.vault)) });

	expect(matchProtectedTerms(await loadIndex(app), "Dana Okafor")).toMatchObject([
		{ certainty: "exact" },
	]);
});

test("an entity that is added during a pause is indexed", async () => {
	const app = await createTestProject();
	await addProtectedEntity(app, "Dana Okafor");

	const index = await loadInterruptedIndex(app, () => addProtectedEntity(app, "Priya Raman"));

	expect(matchProtectedTerms(index, "Priya Raman")).toHaveLength(1);
});

test("a lock during a pause rejects instead of giving an empty index", async () => {
	const app = await createTestProject();
	await addProtectedEntity(app, "Dana Okafor");

	const loading = loadInterruptedIndex(app, () => app.session.lockVault());

	await expect(loading).rejects.toMatchObject({ code: "vaultLocked" });
});
