import { modelName } from "expo-device";
import { CarrelSyncDirectory } from "@/modules/carrel-sync-directory";
import { AppError, type ErrorCode } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import type { SyncDirectory } from "@/src/services/sync-directory";
import { DirectoryTree, hasNativeErrorCode } from "./directory-tree";

function getErrorCode(error: unknown): ErrorCode {
	if (hasNativeErrorCode(error, "ERR_ACCESS_LOST")) return "syncAccessLost";
	return hasNativeErrorCode(error, "ERR_STORAGE_FULL") ? "syncStorageFull" : "syncDirectoryFailed";
}

function throwDirectoryError(error: unknown): never {
	throw new AppError(getErrorCode(error), "sync directory operation failed");
}

export function createSyncDirectory(clock: Clock): SyncDirectory {
	const trees = new Map<string, DirectoryTree>();

	function getTree(directoryId: string): DirectoryTree {
		const tree = trees.get(directoryId) ?? new DirectoryTree(directoryId, clock);
		trees.set(directoryId, tree);
		return tree;
	}

	return {
		// From iOS 16, `deviceName` is only "iPhone" or "iPad" without a restricted entitlement.
		getDeviceName: () => modelName ?? "another device",
		pickDirectory: async () =>
			(await CarrelSyncDirectory.pickDirectoryAsync().catch(throwDirectoryError)) ?? undefined,
		releaseDirectory: async (directoryId) => {
			trees.delete(directoryId);
			// Android rejects for a permission that is already revoked.
			await CarrelSyncDirectory.releaseDirectoryAsync(directoryId).catch(() => undefined);
		},
		listEntries: (directoryId, path) =>
			getTree(directoryId).listEntries(path).catch(throwDirectoryError),
		readFile: (directoryId, path) => getTree(directoryId).readFile(path).catch(throwDirectoryError),
		createFile: (directoryId, path, bytes) =>
			getTree(directoryId).createFile(path, bytes).catch(throwDirectoryError),
		deleteFile: (directoryId, path) =>
			getTree(directoryId).deleteFile(path).catch(throwDirectoryError),
	};
}
