import { Mutex } from "async-mutex";
import {
	decodeArchive,
	MAX_ARCHIVE_BYTE_COUNT,
	verifyArchive,
} from "@/src/documents/formats/archive";
import type { NoticeCounts } from "@/src/documents/formats/import-notices";
import { type Failure, toFailure } from "@/src/services/app-error";
import { type PickedFile, releaseFile } from "@/src/services/document-picker";
import { createObservable } from "@/src/services/observable";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { EncryptedResult } from "@/src/session/encrypted-result";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { VaultSession } from "@/src/session/vault-session";
import {
	assertFileSize,
	createDraft,
	decryptDraft,
	encryptDraft,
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
	| { status: "suspended"; encryptedDraft: EncryptedResult }
	| { status: "stored"; result: ImportResult }
	| { status: "failed"; failure: Failure };

/**
 * One import at a time, from the picker to the report. It outlives the screens, because the vault
 * can lock while the picker is open. Nothing is written before `storeDraft`.
 */
export class ImportFlow {
	readonly state = createObservable<ImportState>({ status: "idle" });
	private readonly mutex = new Mutex();
	private abortController = new AbortController();

	constructor(private readonly session: VaultSession) {
		session.state.subscribe(() => {
			const state = session.state.getValue();
			if (state.status === "uninitialized") this.resetFlow();
			if (state.status === "unlocked") void this.resumeDraft(state.vault);
			if (state.status !== "locking") return;
			if (state.reason.type === "manual") this.dropPlaintext();
			else void state.vault.tasks.trackTask(this.suspendDraft(state.vault));
		});
	}

	/** Calls `onPicked` once there is a file and the vault is unlocked. Rejects only if the picker fails. */
	async pickFile(onPicked?: () => void): Promise<void> {
		const file = await this.session.resources.services.documentPicker.pickFile(IMPORT_MIME_TYPES);
		if (!file) return;
		const vault = await this.session.waitUntilUnlocked().catch(() => undefined);
		if (vault) {
			const signal = this.renewSignal();
			this.state.setValue({ status: "reading", fileName: file.name, readFraction: 0 });
			onPicked?.();
			await this.runStep(() => this.readFile(vault, file, signal));
		}
		await releaseFile(file);
	}

	/** Rejects as `decodeArchive` does, after which another password can be tried. */
	async decryptArchive(archiveBytes: Uint8Array, password: string): Promise<void> {
		const signal = this.renewSignal();
		const { clock, cryptography } = this.session.resources.services;
		await this.mutex.runExclusive(async () => {
			const yieldIfDue = createTimeSlicer(clock);
			const content = await decodeArchive(cryptography, archiveBytes, password, yieldIfDue);
			this.updateState(signal, {
				status: "ready",
				draft: await createDraft(content, {}, yieldIfDue),
			});
		});
	}

	/** If this rejects, the draft is kept for another attempt. */
	async storeDraft(
		vault: UnlockedVault,
		{ content, noticeCounts }: ImportDraft,
		destination: ImportDestination,
	): Promise<void> {
		await this.mutex.runExclusive(async () => {
			const result = {
				kind: content.kind,
				recordId: await storeImport(vault, content, destination),
				projectId: destination.project.id,
				wordCount: countContentWords(content),
				noticeCounts,
			};
			this.state.setValue({ status: "stored", result });
		});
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
		const yieldIfDue = createTimeSlicer(services.clock, signal);
		const draft = await readDocumentFile(converter, { ...file, readRange }, signal, yieldIfDue);
		return { status: "ready", draft };
	}

	/** Lets a running step end behind an auto-lock, then keeps its draft as ciphertext only. */
	private suspendDraft(vault: UnlockedVault): Promise<void> {
		return this.runStep(async (state) => {
			if (state.status !== "ready") return undefined;
			return { status: "suspended", encryptedDraft: await encryptDraft(vault, state.draft) };
		});
	}

	private resumeDraft(vault: UnlockedVault): Promise<void> {
		return this.runStep(async (state) => {
			if (state.status !== "suspended") return undefined;
			return { status: "ready", draft: await decryptDraft(vault, state.encryptedDraft) };
		});
	}

	/** Runs after every earlier step. `getNextState` returns `undefined` to keep the state. */
	private runStep(
		getNextState: (state: ImportState) => Promise<ImportState | undefined>,
	): Promise<void> {
		const { signal } = this.abortController;
		return this.mutex.runExclusive(async () => {
			try {
				const nextState = await getNextState(this.state.getValue());
				if (nextState) this.updateState(signal, nextState);
			} catch (error) {
				this.updateState(signal, { status: "failed", failure: toFailure(error) });
			}
		});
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
		this.renewSignal();
		const { status } = this.state.getValue();
		if (status === "reading" || status === "ready")
			this.state.setValue({ status: "failed", failure: { code: "importInterrupted", params: {} } });
	}
}
