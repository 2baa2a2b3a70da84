import { createMemoryDisk, readAllFiles } from "@/dev/fakes/disk";

/**
 * Logs each later write to `disk`, which holds the database, files, keychain, preferences and sync
 * directory. A deletion has no `bytes`. `onWrite` receives the number of writes so far.
 */
export function recordWrites(disk, onWrite = undefined) {
	const writes = [];
	for (const methodName of ["writeFile", "deleteFile"]) {
		const applyWrite = disk[methodName];
		disk[methodName] = async (path, bytes) => {
			if (!bytes && !(await disk.listPaths()).includes(path)) return;
			await applyWrite(path, bytes);
			writes.push({ path, bytes });
			onWrite?.(writes.length);
		};
	}
	return writes;
}

export async function replayWrites(writes) {
	const disk = createMemoryDisk();
	for (const { path, bytes } of writes)
		await (bytes ? disk.writeFile(path, bytes) : disk.deleteFile(path));
	return disk;
}

/**
 * Runs `runAction` once. Returns a copy of `disk` for a process that ends just before each of the
 * action's writes, so that no error handler runs, and a last copy with all of them.
 */
export async function crashAtEachWrite(disk, runAction) {
	const initialFiles = await readAllFiles(disk);
	const writes = recordWrites(disk);
	await runAction();
	return Promise.all(
		Array.from({ length: writes.length + 1 }, (_, writeCount) =>
			replayWrites([...initialFiles, ...writes.slice(0, writeCount)]),
		),
	);
}
