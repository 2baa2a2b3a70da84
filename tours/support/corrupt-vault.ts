import { createConditions } from "@/dev/fakes/conditions";
import { createFakeDatabase } from "@/dev/fakes/database";
import { readStorage, writeStorage } from "@/e2e/support/storage";

/** Runs `sqlStatements` on the preview's stored database, and launches the app again. */
export async function corruptVault(page, ...sqlStatements) {
	const storage = await readStorage(page);
	const files = new Map(storage.files);
	const disk = {
		readFile: async (path) => files.get(path),
		writeFile: async (path, bytes) => files.set(path, bytes),
	};
	const database = createFakeDatabase(disk, createConditions());
	await database.runTransaction(sqlStatements.map((sql) => ({ sql })));
	await writeStorage(page, { ...storage, files: [...files] });
	await page.goto("/");
}
