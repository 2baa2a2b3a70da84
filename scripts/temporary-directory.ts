import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Creates an empty directory for the duration of `runTask`. */
export async function runWithTemporaryDirectory<Result>(
	runTask: (directory: string) => Promise<Result>,
): Promise<Result> {
	const directory = await mkdtemp(join(tmpdir(), "carrel-"));
	try {
		return await runTask(directory);
	} finally {
		await rm(directory, { recursive: true });
	}
}
