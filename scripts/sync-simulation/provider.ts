import type { Disk } from "@/dev/fakes/disk";
import type { Random } from "./random";

/** By path, what one device sees instead of the stored file. `undefined` hides the file. */
type StaleFiles = Map<string, Uint8Array | undefined>;

/** A storage provider that delays, duplicates, truncates and loses files. */
export class FaultyProvider {
	writeCount = 0;
	private isFaulty = true;
	private readonly files = new Map<string, Uint8Array>();
	private readonly views: StaleFiles[] = [];

	constructor(private readonly random: Random) {}

	createView(): Disk {
		const staleFiles: StaleFiles = new Map();
		this.views.push(staleFiles);
		const findFile = (path: string): Uint8Array | undefined =>
			staleFiles.has(path) ? staleFiles.get(path) : this.files.get(path);
		return {
			listPaths: async () =>
				[...new Set([...this.files.keys(), ...staleFiles.keys()])].filter(findFile).sort(),
			readFile: async (path) => findFile(path),
			writeFile: async (path, bytes) => {
				this.delayChange(
					staleFiles,
					path,
					this.random.drawBoolean(25) ? this.truncateBytes(bytes) : undefined,
				);
				this.files.set(path, bytes);
			},
			deleteFile: async (path) => {
				this.delayChange(staleFiles, path, this.files.get(path));
				this.files.delete(path);
			},
		};
	}

	deliverFiles(percentage: number): void {
		for (const staleFiles of this.views) {
			for (const path of staleFiles.keys()) {
				if (this.random.drawBoolean(percentage)) staleFiles.delete(path);
			}
		}
	}

	duplicateFile(copyCount: number): void {
		const [path, bytes] = this.random.drawItem([...this.files]) ?? [];
		if (!path || !bytes) return;
		for (let index = 0; index < copyCount; index++)
			this.files.set(path.replace(".", ` (conflicted copy ${index}).`), bytes);
	}

	/** Truncates or deletes a file permanently. */
	corruptFile(): void {
		const [path, bytes] = this.random.drawItem([...this.files]) ?? [];
		if (!path || !bytes) return;
		if (this.random.drawBoolean(50)) this.files.delete(path);
		else this.files.set(path, this.truncateBytes(bytes));
	}

	stopFaults(): void {
		this.isFaulty = false;
		this.deliverFiles(100);
	}

	private delayChange(
		writerView: StaleFiles,
		path: string,
		staleBytes: Uint8Array | undefined,
	): void {
		this.writeCount += 1;
		for (const staleFiles of this.views) {
			if (this.isFaulty && this.random.drawBoolean(30)) staleFiles.set(path, staleBytes);
		}
		writerView.delete(path);
	}

	private truncateBytes(bytes: Uint8Array): Uint8Array {
		return bytes.slice(0, this.random.drawInteger(bytes.length));
	}
}
