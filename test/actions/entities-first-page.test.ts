import { createEntity, deleteEntity, updateEntity } from "@/src/actions/entities";
import { loadFirstEntityPage } from "@/src/actions/entities-first-page";
import { updateProject } from "@/src/actions/projects";
import { PAGE_SIZE } from "@/src/stores/record-store";
import { buildEntity } from "../entities/entity-fixture";
import { createTestProject, restartAndUnlock } from "../support/test-vault";

const NAMES = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `Party ${100 + index}`);

/** Inserts `names` in reverse. `entityIds` has the order of `names`. */
async function createList(names = NAMES) {
	const app = await createTestProject({ register: "legal" });
	const entityIds = [];
	for (const name of [...names].reverse())
		entityIds.unshift(await createEntity(app.vault, app.projectId, buildEntity(name)));
	return { ...app, entityIds };
}

async function loadFirstNames({ device, projectId }) {
	const { vault } = await restartAndUnlock(device);
	const project = await vault.store.loadRecord("projects", projectId);
	return (await loadFirstEntityPage(vault, project)).map(({ name }) => name);
}

test("the first page has the first rows of a list that was never shown", async () => {
	const app = await createList();

	expect(await loadFirstNames(app)).toEqual(NAMES.slice(0, PAGE_SIZE));
});

test("a list that fits one page has no stored page", async () => {
	const app = await createList(NAMES.slice(0, PAGE_SIZE));

	expect(await loadFirstNames(app)).toEqual([]);
});

test("a renamed entity moves into the first page", async () => {
	const app = await createList();
	const initialValues = buildEntity(NAMES.at(-1));

	await updateEntity(app.vault, app.entityIds.at(-1), {
		initialValues,
		values: { ...initialValues, name: "Abbott" },
	});

	expect(await loadFirstNames(app)).toEqual(["Abbott", ...NAMES.slice(0, PAGE_SIZE - 1)]);
});

test("a deleted entity leaves the first page", async () => {
	const app = await createList();

	await deleteEntity(app.vault, app.entityIds[0]);

	expect(await loadFirstNames(app)).toEqual(NAMES.slice(1, PAGE_SIZE));
});

test("a change of register reorders the first page", async () => {
	const app = await createList();
	await createEntity(app.vault, app.projectId, buildEntity("Zora", { type: "character" }));

	await updateProject(app.vault, app.projectId, { register: "fiction" });

	expect(await loadFirstNames(app)).toEqual(["Zora", ...NAMES.slice(0, PAGE_SIZE - 1)]);
});
