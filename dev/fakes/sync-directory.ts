import { AppError } from "@/src/services/app-error";
import type { DirectoryEntry, SyncDirectory } from "@/src/services/sync-directory";
import type { Conditions } from "./conditions";
import { type Disk, listDirectory } from "./disk";

type Operation = "list" | "read" | "create" | "delete";

/** One device's view of a storage provider. */
export interface FakeSyncProvider {
	/** Devices that share it sync with each other. A wrapper can hide or truncate its files. */
	readonly disk: Disk;
	readonly deviceName?: string;
	/** Supplies the name of the user's choice, or `undefined` to cancel. */
	chooseDirectory?(): Promise<string | undefined>;
	/** Runs before each operation on the `disk` path. It can count, reject or never settle. */
	interceptOperation?(operation: Operation, path: string): Promise<void> | void;
}

export function createFakeSyncDirectory(
	provider: FakeSyncProvider,
	conditions: Conditions,
): SyncDirectory {
	const { disk } = provider;

	/** Injects the faults and returns the `disk` path. */
	async function startOperation(
		operation: Operation,
		directoryId: string,
		path: string,
	): Promise<string> {
		const diskPath = path ? `${directoryId}/${path}` : directoryId;
		await provider.interceptOperation?.(operation, diskPath);
		if (conditions.isActive("syncAccessLost"))
			throw new AppError("syncAccessLost", "the fake access grant is revoked");
		if (operation === "create" && conditions.isActive("syncStorageFull"))
			throw new AppError("syncStorageFull", "the fake provider is full");
		return diskPath;
	}

	async function describeEntry(diskPath: string, name: string): Promise<DirectoryEntry> {
		const bytes = await disk.readFile(`${diskPath}/${name}`);
		return { name, isDirectory: !bytes, byteCount: bytes?.length ?? null };
	}

	return {
		getDeviceName: () => provider.deviceName ?? "iPhone",
		async pickDirectory() {
			const name = provider.chooseDirectory ? await provider.chooseDirectory() : "Carrel";
			return name === undefined ? undefined : { id: `sync/${name}`, name };
		},
		// The fake has no grants to count.
		releaseDirectory: async () => undefined,
		async listEntries(directoryId, path) {
			const diskPath = await startOperation("list", directoryId, path);
			const descendantPaths = await listDirectory(disk, diskPath);
			const names = new Set(descendantPaths.map((path) => path.replace(/\/.*/, "")));
			return Promise.all([...names].map((name) => describeEntry(diskPath, name)));
		},
		async readFile(directoryId, path) {
			const bytes = await disk.readFile(await startOperation("read", directoryId, path));
			if (!bytes) throw new AppError("syncDirectoryFailed", `${path} does not exist`);
			return bytes;
		},
		createFile: async (directoryId, path, bytes) =>
			disk.writeFile(await startOperation("create", directoryId, path), bytes),
		deleteFile: async (directoryId, path) =>
			disk.deleteFile(await startOperation("delete", directoryId, path)),
	};
}
