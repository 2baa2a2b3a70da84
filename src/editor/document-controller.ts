import { Transform } from "@tiptap/pm/transform";
import { Mutex } from "async-mutex";
import type { Body, BodyRange } from "@/src/documents/body";
import { AppError, type Failure, toFailure } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import { createObservable } from "@/src/services/observable";
import type { RecordStore } from "@/src/stores/record-store";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { AutosaveScheduler } from "./autosave-scheduler";
import { assertWithinWordLimit, createCursorChanges } from "./document-storage";
import { DocumentWriter, type WriteOptions } from "./document-writer";
import { PageConnection } from "./page-connection";
import type { EditorCommand, HostMessage, PageMessage, PageUpdate, ToolbarState } from "./protocol";
import { applySerializedSteps, measureDeletedSize } from "./steps";

/** Deleting this many characters at once adds a Version of the body as it was before. */
const LARGE_DELETION_SIZE = 200;

export type SaveState = { status: "saved" | "saving" } | { status: "failed"; failure: Failure };

const SAVED: SaveState = { status: "saved" };
const SAVING: SaveState = { status: "saving" };

/** Adds steps to `transform`, which starts at the current body. It can throw to cancel the change. */
type BodyEdit = (transform: Transform, selection: BodyRange) => void;

/** Owns one open document: the replica of the editor page's body, the selection and autosave. */
export class DocumentController {
	readonly documentId: string;
	readonly projectId: string;
	readonly saveState = createObservable(SAVED);
	readonly selection = createObservable<BodyRange>({ from: 0, to: 0 });
	/** It is `undefined` while no page shows the body. */
	readonly toolbarState = createObservable<ToolbarState | undefined>(undefined);
	private readonly mutex = new Mutex();
	private readonly writer: DocumentWriter;
	private readonly autosave: AutosaveScheduler;
	private page?: PageConnection;
	private isClosed = false;

	constructor(
		private readonly store: RecordStore,
		private readonly clock: Clock,
		document: DocumentRecord,
		private body: Body,
		cursorPosition: number,
	) {
		this.documentId = document.id;
		this.projectId = document.projectId;
		this.writer = new DocumentWriter(store, clock, document, body);
		this.autosave = new AutosaveScheduler(clock, {
			onSaveDue: () => void this.saveReplica({ addsVersion: false }),
			onVersionDue: () => void this.saveReplica({ addsVersion: true }),
		});
		this.setSelection({ from: cursorPosition, to: cursorPosition });
	}

	/** Returns the body and the selection, including what was typed but has not arrived yet. */
	async readState(): Promise<{ body: Body; selection: BodyRange }> {
		await this.page?.drainSteps();
		return this.runExclusive(() => ({ body: this.body, selection: this.selection.getValue() }));
	}

	/** Like `readState`, and makes sure that a stored Version equals the body. */
	async commitVersion(): Promise<{ versionId: string; body: Body; selection: BodyRange }> {
		await this.page?.drainSteps();
		return this.runExclusive(async () => {
			const versionId = this.writer.ensureVersion(this.body);
			await this.writeBody(this.body, {});
			return { versionId, body: this.body, selection: this.selection.getValue() };
		});
	}

	/**
	 * The only way for the app to change the body. The result is committed before the page shows it,
	 * so a rejection changes nothing. With `options.version`, the previous body is a Version too.
	 */
	async applyChange(
		editBody: BodyEdit,
		options: Pick<WriteOptions, "version" | "changes"> = {},
	): Promise<void> {
		await this.page?.drainSteps();
		await this.runExclusive(async () => {
			const transform = new Transform(this.body);
			editBody(transform, this.selection.getValue());
			assertWithinWordLimit(transform.doc);
			const isReplacement = options.version && transform.docChanged;
			if (isReplacement || isLargeDeletion(transform)) this.writer.preserveBody(this.body);
			await this.writeBody(transform.doc, options);
			if (!transform.docChanged) return;

			const cursorPosition = transform.changedRange()?.to ?? this.selection.getValue().to;
			this.body = transform.doc;
			this.setSelection({ from: cursorPosition, to: cursorPosition });
			this.page?.applySteps(transform.steps, cursorPosition);
		});
	}

	/** Stores everything typed so far. A failure is reported through `saveState` and retried. */
	async flushEdits(): Promise<void> {
		await this.page?.drainSteps();
		await this.saveReplica({ addsVersion: true });
	}

	/** Attaches an editor page, replacing any other. */
	connectPage(postMessage: (message: HostMessage) => void): PageLink {
		const page = new PageConnection(this.clock, postMessage);
		this.page = page;
		return {
			receiveMessage: (message) => this.receivePageMessage(page, message),
			disconnectPage: () => this.disconnectPage(page),
		};
	}

	sendCommand(command: EditorCommand): void {
		this.page?.sendCommand(command);
	}

	/** Selects `range` and scrolls to it. A page that loads later starts there. */
	revealRange(range: BodyRange): void {
		this.setSelection(range);
		this.sendCommand({ type: "revealRange", range });
	}

	/** Stores everything typed so far, then stops. Later calls reject with `vaultLocked`. */
	async closeForLock(): Promise<void> {
		await this.page?.drainSteps();
		await this.saveReplica({ addsVersion: true, isLocking: true });
		this.closeWithoutSaving();
	}

	closeWithoutSaving(): void {
		this.isClosed = true;
		this.autosave.cancelTimers();
	}

	private receivePageMessage(page: PageConnection, message: PageMessage): Promise<void> {
		return this.mutex.runExclusive(() => {
			if (this.isClosed || page !== this.page) return;
			if (message.type === "ready") page.loadBody(this.body, this.selection.getValue());
			if (message.type === "drained") page.resolveDrains();
			if (message.type === "update" && page.isUpdateCurrent(message))
				this.applyUpdate(page, message);
		});
	}

	private async disconnectPage(page: PageConnection): Promise<void> {
		await this.mutex.runExclusive(() => {
			page.resolveDrains();
			if (page !== this.page) return;
			this.page = undefined;
			this.toolbarState.setValue(undefined);
		});
		await this.saveReplica({ addsVersion: true });
	}

	private applyUpdate(page: PageConnection, update: PageUpdate): void {
		const transform = applySerializedSteps(this.body, update.steps);
		if (!transform) {
			// The page has diverged from the replica, so it must not go on showing unsaved text.
			page.loadBody(this.body, this.selection.getValue());
			return;
		}
		if (transform.docChanged) {
			if (isLargeDeletion(transform)) this.writer.preserveBody(this.body);
			this.body = transform.doc;
			if (this.saveState.getValue() === SAVED) this.saveState.setValue(SAVING);
			this.autosave.scheduleAfterEdit();
		}
		this.setSelection(update.selection);
		this.toolbarState.setValue(update.toolbarState);
		page.confirmUpdate(update);
	}

	private setSelection({ from, to }: BodyRange): void {
		const { size } = this.body.content;
		this.selection.setValue({ from: Math.min(from, size), to: Math.min(to, size) });
	}

	private saveReplica({
		addsVersion,
		isLocking,
	}: {
		addsVersion: boolean;
		isLocking?: boolean;
	}): Promise<void> {
		return this.mutex.runExclusive(async () => {
			if (this.isClosed) return;
			if (addsVersion) this.writer.preserveBody(this.body);
			const changes = createCursorChanges(
				this.store,
				this.documentId,
				this.selection.getValue().to,
			);
			try {
				await this.writeBody(this.body, { changes, isLocking });
			} catch (error) {
				this.saveState.setValue({ status: "failed", failure: toFailure(error) });
				this.autosave.scheduleRetry();
			}
		});
	}

	private async writeBody(body: Body, options: WriteOptions): Promise<void> {
		await this.writer.writeBody(body, options);
		this.saveState.setValue(SAVED);
	}

	private runExclusive<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
		return this.mutex.runExclusive(() => {
			if (this.isClosed) throw new AppError("vaultLocked", `document ${this.documentId} is closed`);
			return operation();
		});
	}
}

export interface PageLink {
	receiveMessage(message: PageMessage): Promise<void>;
	/** Detaches the page, then saves the body and adds a Version if it was edited. */
	disconnectPage(): Promise<void>;
}

function isLargeDeletion(transform: Transform): boolean {
	return measureDeletedSize(transform) >= LARGE_DELETION_SIZE;
}
