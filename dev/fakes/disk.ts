import { AppError } from "@/src/services/app-error";
import { decodeUtf8 } from "@/src/services/text-encoding";
import type { Conditions } from "./conditions";

/** Everything that the fake device persists: IndexedDB in the preview, memory in tests. */
export interface Disk {
	listPaths(): Promise<string[]>;
	readFile(path: string): Promise<Uint8Array | undefined>;
	writeFile(path: string, bytes: Uint8Array): Promise<void>;
	deleteFile(path: string): Promise<void>;
}

export function createMemoryDisk(): Disk {
	const files = new Map<string, Uint8Array>();
	return {
		listPaths: async () => [...files.keys()],
		readFile: async (path) => files.get(path)?.slice(),
		writeFile: async (path, bytes) => void files.set(path, bytes),
		deleteFile: async (path) => void files.delete(path),
	};
}

/** Returns the names of the files in `directory`. */
export async function listDirectory(disk: Disk, directory: string): Promise<string[]> {
	const prefix = `${directory}/`;
	const paths = await disk.listPaths();
	return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
}

export async function readTextFile(disk: Disk, path: string): Promise<string | undefined> {
	const bytes = await disk.readFile(path);
	return bytes && decodeUtf8(bytes);
}

export async function readAllFiles(disk: Disk): Promise<{ path: string; bytes: Uint8Array }[]> {
	const paths = await disk.listPaths();
	const files = await Promise.all(
		paths.map(async (path) => ({ path, bytes: await disk.readFile(path) })),
	);
	return files.flatMap(({ path, bytes }) => (bytes ? { path, bytes } : []));
}

export function assertDiskSpace(conditions: Conditions): void {
	if (conditions.isActive("diskFull")) throw new AppError("storageFull", "the fake disk is full");
}
