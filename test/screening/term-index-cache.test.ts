import { getTermIndex, loadScreeningRecords } from "@/src/screening/term-index-cache";
import { addProtectedEntity } from "../network/gateway-fixture";
import { createTestProject } from "../support/test-vault";

async function loadTermIndex({ vault: { store }, projectId }) {
	await loadScreeningRecords(store, projectId);
	return getTermIndex(store, projectId);
}

test("the term index is reused while no entity changes", async () => {
	const app = await createTestProject();
	const index = await loadTermIndex(app);

	expect(await loadTermIndex(app)).toBe(index);
});

test("the term index is rebuilt after an entity is added", async () => {
	const app = await createTestProject();
	const index = await loadTermIndex(app);

	await addProtectedEntity(app, "Dana Okafor");

	expect(await loadTermIndex(app)).not.toBe(index);
});
