import { loadFirstEntityPage, saveFirstEntityPage } from "@/src/actions/entities-first-page";
import { createProject } from "@/src/actions/projects";
import { PAGE_SIZE } from "@/src/stores/record-store";
import { insertEntity } from "../support/research-records";
import { createTestProject, restartAndUnlock } from "../support/test-vault";

const NAMES = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `Party ${100 + index}`);

async function saveLongList() {
	const app = await createTestProject();
	const entities = [];
	for (const name of [...NAMES].reverse()) entities.push(await insertEntity(app, name));
	await saveFirstEntityPage(app.vault, entities, "legal");
	return app;
}

test("after a restart, the first page has the list's first rows", async () => {
	const app = await saveLongList();
	const { vault } = await restartAndUnlock(app.device);

	const page = await loadFirstEntityPage(vault, app.projectId);

	expect(page.map(({ name }) => name)).toEqual(NAMES.slice(0, PAGE_SIZE));
});

test("another project gets none of the stored page", async () => {
	const { vault } = await saveLongList();
	const project = await createProject(vault, { name: "B", register: "legal", privileged: false });

	expect(await loadFirstEntityPage(vault, project.id)).toEqual([]);
});
