import { AppError, hasErrorCode, throwIfAborted } from "@/src/services/app-error";
import { areBytesEqual } from "@/src/services/bytes";
import type { Services } from "@/src/services/services";
import type { DirectoryEntry, SyncDirectory } from "@/src/services/sync-directory";

export const DIRECTORY_TIMEOUT_MS = 30_000;

export interface ListedFile {
	readonly name: string;
	readonly path: string;
	readonly byteCount: number | null;
}

/** Calls a `SyncDirectory`, and abandons a call at the timeout or when `signal` aborts. */
export class DirectoryClient {
	constructor(
		private readonly services: Pick<Services, "clock" | "syncDirectory">,
		private readonly directoryId: string,
		private readonly signal = new AbortController().signal,
	) {}

	listEntries(path: string): Promise<DirectoryEntry[]> {
		return this.callDirectory((directory) => directory.listEntries(this.directoryId, path));
	}

	/** A provider's conflict copy can have text before or after `extension`. */
	async listFiles(path: string, extension: string): Promise<ListedFile[]> {
		return (await this.listEntries(path))
			.filter(
				({ name, isDirectory }) =>
					!isDirectory && !name.startsWith(".") && name.includes(extension),
			)
			.map(({ name, byteCount }) => ({ name, path: `${path}/${name}`, byteCount }));
	}

	/** Returns `undefined` if the file cannot be read now. */
	async findFile(path: string): Promise<Uint8Array | undefined> {
		try {
			return await this.callDirectory((directory) => directory.readFile(this.directoryId, path));
		} catch (error) {
			if (hasErrorCode(error, "syncDirectoryFailed")) return undefined;
			throw error;
		}
	}

	createFile(path: string, bytes: Uint8Array): Promise<void> {
		return this.callDirectory((directory) => directory.createFile(this.directoryId, path, bytes));
	}

	/** Like `createFile`, and reads the file back. For a file that replaces others. */
	async createVerifiedFile(path: string, bytes: Uint8Array): Promise<void> {
		await this.createFile(path, bytes);
		const storedBytes = await this.findFile(path);
		if (!storedBytes || !areBytesEqual(storedBytes, bytes))
			throw new AppError("syncDirectoryFailed", `${path} differs from the bytes written`);
	}

	deleteFile(path: string): Promise<void> {
		return this.callDirectory((directory) => directory.deleteFile(this.directoryId, path));
	}

	private callDirectory<Result>(
		call: (directory: SyncDirectory) => Promise<Result>,
	): Promise<Result> {
		const { clock, syncDirectory } = this.services;
		let cleanUp: (() => void) | undefined;
		return new Promise<Result>((resolve, reject) => {
			throwIfAborted(this.signal);
			const onAbort = (): void => reject(new AppError("aborted", "signal was aborted"));
			const cancelTimeout = clock.startTimer(
				() =>
					reject(new AppError("syncDirectoryFailed", `no result in ${DIRECTORY_TIMEOUT_MS} ms`)),
				DIRECTORY_TIMEOUT_MS,
			);
			this.signal.addEventListener("abort", onAbort);
			cleanUp = () => {
				cancelTimeout();
				this.signal.removeEventListener("abort", onAbort);
			};
			call(syncDirectory).then(resolve, reject);
		}).finally(() => cleanUp?.());
	}
}
