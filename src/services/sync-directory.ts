export interface PickedDirectory {
	/** Identifies the access grant, such as a stored bookmark or a tree URI. It survives a restart. */
	readonly id: string;
	/** For display only. */
	readonly name: string;
}

export interface DirectoryEntry {
	/** The real name, also for a file that the provider has replaced with a placeholder. */
	readonly name: string;
	readonly isDirectory: boolean;
	/** The size of the real content, or `null` if the provider does not report it. */
	readonly byteCount: number | null;
}

/**
 * A directory that the user's own storage provider replicates. A `path` is relative to it, with "/"
 * between names. Every method that takes one can reject with `syncAccessLost`, `syncStorageFull` or
 * `syncDirectoryFailed`, and can take any time, so one call must not delay another.
 */
export interface SyncDirectory {
	/** Names this device on the others, as in "Kept from iPad". */
	getDeviceName(): string;
	/** Shows the system picker. Returns `undefined` if the user cancels. */
	pickDirectory(): Promise<PickedDirectory | undefined>;
	/** Releases the access grant and leaves the files. Never rejects. */
	releaseDirectory(directoryId: string): Promise<void>;
	/** Downloads nothing. The root's `path` is "", and a missing subdirectory has no entries. */
	listEntries(directoryId: string, path: string): Promise<DirectoryEntry[]>;
	/** Downloads the file if necessary. Files are a few megabytes at most. */
	readFile(directoryId: string, path: string): Promise<Uint8Array>;
	/** Creates missing subdirectories. `path` is always new. A failure may leave a partial file. */
	createFile(directoryId: string, path: string, bytes: Uint8Array): Promise<void>;
	/** Ignores a missing file. */
	deleteFile(directoryId: string, path: string): Promise<void>;
}
