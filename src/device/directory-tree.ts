import { Platform } from "react-native";
import { CarrelSyncDirectory, type NativeEntry } from "@/modules/carrel-sync-directory";
import type { Clock } from "@/src/services/clock";
import type { DirectoryEntry } from "@/src/services/sync-directory";
import { waitForDelay } from "./delay";

const ROOT_ID = "";
const LISTING_RETRY_DELAY_MS = 500;
const MAX_LISTING_ATTEMPT_COUNT = 30;

/** iOS lists a file "a.pack" that is not downloaded as ".a.pack.icloud". */
const PLACEHOLDER_PATTERN = /(^|\/)\.([^/]+)\.icloud$/;

interface TreeEntry extends DirectoryEntry {
	readonly id: string;
}

export function hasNativeErrorCode(error: unknown, code: string): boolean {
	return error instanceof Error && "code" in error && error.code === code;
}

function splitPath(path: string): { parentPath: string; name: string } {
	const index = path.lastIndexOf("/");
	return { parentPath: path.slice(0, Math.max(index, 0)), name: path.slice(index + 1) };
}

function convertEntry(entry: NativeEntry): TreeEntry {
	if (Platform.OS !== "ios" || !PLACEHOLDER_PATTERN.test(entry.name))
		return { ...entry, byteCount: entry.byteCount < 0 ? null : entry.byteCount };
	return {
		id: entry.id.replace(PLACEHOLDER_PATTERN, "$1$2"),
		name: entry.name.replace(PLACEHOLDER_PATTERN, "$2"),
		isDirectory: false,
		byteCount: null,
	};
}

/** Addresses the entries of one picked directory by path. Android's providers know only opaque ids. */
export class DirectoryTree {
	/** Without this cache, reading each file of a directory would list that directory again. */
	private readonly entryIdsByPath = new Map<string, string>();

	constructor(
		private readonly directoryId: string,
		private readonly clock: Clock,
	) {}

	async listEntries(path: string): Promise<TreeEntry[]> {
		const parentIds = await this.findSubdirectoryIds(path);
		const listings = await Promise.all(parentIds.map((id) => this.listChildren(id)));
		const entries = listings.flat().map(convertEntry);
		for (const { id, name } of entries)
			this.entryIdsByPath.set(path ? `${path}/${name}` : name, id);
		return entries;
	}

	async readFile(path: string): Promise<Uint8Array> {
		const fileId = await this.findFileId(path);
		if (fileId === undefined) throw new Error(`${path} does not exist`);
		return CarrelSyncDirectory.readFileAsync(this.directoryId, fileId);
	}

	async createFile(path: string, bytes: Uint8Array): Promise<void> {
		const { parentPath, name } = splitPath(path);
		const parentId = await this.ensureSubdirectory(parentPath);
		const id = await CarrelSyncDirectory.createFileAsync(this.directoryId, parentId, name, bytes);
		this.entryIdsByPath.set(path, id);
	}

	async deleteFile(path: string): Promise<void> {
		const fileId = await this.findFileId(path);
		if (fileId === undefined) return;
		this.entryIdsByPath.delete(path);
		try {
			await CarrelSyncDirectory.deleteFileAsync(this.directoryId, fileId);
		} catch (error) {
			// Providers have no common error for a file that another device has deleted.
			if ((await this.findEntries(path)).length > 0) throw error;
		}
	}

	/** A cloud provider on Android returns a partial listing while it fetches the rest. */
	private async listChildren(parentId: string, attemptCount = 1): Promise<NativeEntry[]> {
		try {
			return await CarrelSyncDirectory.listChildrenAsync(this.directoryId, parentId);
		} catch (error) {
			const isIncomplete = hasNativeErrorCode(error, "ERR_LISTING_INCOMPLETE");
			if (!isIncomplete || attemptCount === MAX_LISTING_ATTEMPT_COUNT) throw error;
			await waitForDelay(this.clock, LISTING_RETRY_DELAY_MS);
			return this.listChildren(parentId, attemptCount + 1);
		}
	}

	/** Some providers allow several entries with one name, as when two devices create a directory. */
	private async findEntries(path: string): Promise<TreeEntry[]> {
		const { parentPath, name } = splitPath(path);
		return (await this.listEntries(parentPath)).filter((entry) => entry.name === name);
	}

	private async findFileId(path: string): Promise<string | undefined> {
		return this.entryIdsByPath.get(path) ?? (await this.findEntries(path))[0]?.id;
	}

	private async findSubdirectoryIds(path: string): Promise<string[]> {
		if (path === "") return [ROOT_ID];
		const entries = await this.findEntries(path);
		return entries.filter(({ isDirectory }) => isDirectory).map(({ id }) => id);
	}

	private async ensureSubdirectory(path: string): Promise<string> {
		const [existingId] = await this.findSubdirectoryIds(path);
		if (existingId !== undefined) return existingId;
		const { parentPath, name } = splitPath(path);
		const parentId = await this.ensureSubdirectory(parentPath);
		return CarrelSyncDirectory.createDirectoryAsync(this.directoryId, parentId, name);
	}
}
