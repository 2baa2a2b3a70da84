import { deleteUnreadableEntities } from "@/src/actions/entities";
import { protectUnlistedName } from "@/src/actions/unlisted-names";
import { corruptCiphertext } from "../support/test-records";
import { createTestProject, restartAndUnlock } from "../support/test-vault";

test("deleteUnreadableEntities deletes the corrupt entities and no others", async () => {
	const { device, services, projectId, ...app } = await createTestProject();
	await protectUnlistedName(app.vault, projectId, { name: "Dana Okafor", kind: "person" });
	await protectUnlistedName(app.vault, projectId, { name: "Ada Lind", kind: "person" });
	const [corruptId] = await app.vault.store.listRecordIds("entities", projectId);
	await corruptCiphertext(services.database, "records", corruptId);
	const { vault } = await restartAndUnlock(device);

	await deleteUnreadableEntities(vault, projectId);

	expect(await vault.store.loadRecords("entities", projectId)).toMatchObject({
		records: [{ name: "Ada Lind" }],
		unreadableCount: 0,
	});
});
