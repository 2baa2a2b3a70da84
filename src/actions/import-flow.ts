import {
	decodeArchive,
	MAX_ARCHIVE_BYTE_COUNT,
	verifyArchive,
} from "@/src/documents/formats/archive";
import type { NoticeCounts } from "@/src/documents/formats/import-notices";
import { type Failure, toFailure } from "@/src/services/app-error";
import type { PickedFile } from "@/src/services/document-picker";
import { createObservable } from "@/src/services/observable";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { VaultSession } from "@/src/session/vault-session";
import {
	assertFileSize,
	type ImportDraft,
	isArchiveFile,
	readDocumentFile,
} from "./import-reading";
import { countContentWords, type ImportDestination, storeImport } from "./import-storage";

/** Archives have no registered MIME type, and Markdown's varies, so a filter would hide them. */
const IMPORT_MIME_TYPES = ["*/*"];

export interface ImportResult {
	readonly kind: "document" | "note";
	readonly recordId: string;
	readonly projectId: string;
	readonly wordCount: number;
	readonly noticeCounts: NoticeCounts;
}

/** Only `reading` and `ready` hold plaintext. */
type ImportState =
	| { status: "idle" }
	| { status: "reading"; fileName: string; readFraction: number }
	| { status: "encrypted"; archiveBytes: Uint8Array }
	| { status: "ready"; draft: ImportDraft }
	| { status: "stored"; result: ImportResult }
	| { status: "failed"; failure: Failure };

/**
 * One import at a time, from the picker to the report. It outlives the screens, because the vault
 * can lock while the picker is open. Nothing is written before `storeDraft`.
 */
export class ImportFlow {
	readonly state = createObservable<ImportState>({ status: "idle" });
	private abortController = new AbortController();

	constructor(private readonly session: VaultSession) {
		session.state.subscribe(() => {
			if (session.state.getValue().status === "locking") this.dropPlaintext();
		});
	}

	/** Calls `onPicked` once there is a file and the vault is unlocked. Rejects only if the picker fails. */
	async pickFile(onPicked?: () => void): Promise<void> {
		const file = await this.session.resources.services.documentPicker.pickFile(IMPORT_MIME_TYPES);
		if (!file) return;
		const vault = await this.session.waitUntilUnlocked();
		const signal = this.renewSignal();
		try {
			this.state.setValue({ status: "reading", fileName: file.name, readFraction: 0 });
			onPicked?.();
			this.updateState(signal, await this.readFile(vault, file, signal));
		} catch (error) {
			this.updateState(signal, { status: "failed", failure: toFailure(error) });
		}
		// The next lock or launch deletes a copy that cannot be deleted now.
		await file.release().catch(() => undefined);
	}

	/** Rejects as `decodeArchive` does, after which another password can be tried. */
	async decryptArchive(archiveBytes: Uint8Array, password: string): Promise<void> {
		const signal = this.renewSignal();
		const { cryptography } = this.session.resources.services;
		const content = await decodeArchive(cryptography, archiveBytes, password);
		this.updateState(signal, { status: "ready", draft: { content, noticeCounts: {} } });
	}

	/** If this rejects, the draft is kept for another attempt. */
	async storeDraft(
		vault: UnlockedVault,
		{ content, noticeCounts }: ImportDraft,
		destination: ImportDestination,
	): Promise<void> {
		const result = {
			kind: content.kind,
			recordId: await storeImport(vault, content, destination),
			projectId: destination.project.id,
			wordCount: countContentWords(content),
			noticeCounts,
		};
		this.state.setValue({ status: "stored", result });
	}

	/** Cancels any work in progress and drops the file. */
	resetFlow(): void {
		this.abortController.abort();
		this.state.setValue({ status: "idle" });
	}

	private async readFile(
		{ services, converter }: UnlockedVault,
		file: PickedFile,
		signal: AbortSignal,
	): Promise<ImportState> {
		if (await isArchiveFile(file)) {
			assertFileSize(file, MAX_ARCHIVE_BYTE_COUNT);
			const archiveBytes = await file.readRange(0, file.byteCount);
			await verifyArchive(services.cryptography, archiveBytes);
			return { status: "encrypted", archiveBytes };
		}
		const readRange = (offset: number, byteCount: number): Promise<Uint8Array> => {
			const readFraction = (offset + byteCount) / file.byteCount;
			this.updateState(signal, { status: "reading", fileName: file.name, readFraction });
			return file.readRange(offset, byteCount);
		};
		return {
			status: "ready",
			draft: await readDocumentFile(converter, { ...file, readRange }, signal),
		};
	}

	private renewSignal(): AbortSignal {
		this.abortController.abort();
		this.abortController = new AbortController();
		return this.abortController.signal;
	}

	private updateState(signal: AbortSignal, state: ImportState): void {
		if (!signal.aborted) this.state.setValue(state);
	}

	private dropPlaintext(): void {
		this.abortController.abort();
		const { status } = this.state.getValue();
		if (status === "reading" || status === "ready")
			this.state.setValue({ status: "failed", failure: { code: "importInterrupted", params: {} } });
	}
}
