import { Transform } from "@tiptap/pm/transform";
import { Mutex } from "async-mutex";
import { type Body, type BodyRange, clampRange } from "@/src/documents/body";
import { countWords } from "@/src/documents/word-count";
import { AppError, type Failure, toFailure } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import { assertPurchased, type Entitlements } from "@/src/services/entitlements";
import { createObservable } from "@/src/services/observable";
import type { RecordStore } from "@/src/stores/record-store";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import { AutosaveScheduler } from "./autosave-scheduler";
import { createBodyReplacement } from "./body-replacement";
import { assertWithinWordLimit, createCursorChanges } from "./document-storage";
import { DocumentWriter, type WriteOptions } from "./document-writer";
import { PageConnection, type PageLink } from "./page-connection";
import type { EditorCommand, HostMessage, PageMessage, PageUpdate, ToolbarState } from "./protocol";
import {
	createSelectionAnchor,
	resolveSelectionAnchor,
	type SelectionAnchor,
} from "./selection-anchor";
import { applySerializedSteps, isLargeDeletion } from "./steps";

export type SaveState = { status: "saved" | "saving" } | { status: "failed"; failure: Failure };

const SAVED: SaveState = { status: "saved" };
const SAVING: SaveState = { status: "saving" };

interface SaveOptions extends Pick<WriteOptions, "isLocking"> {
	readonly addsVersion: boolean;
}

/** Adds steps to `transform`, which starts at the current body. It can throw to cancel the change. */
type BodyEdit = (transform: Transform, selection: BodyRange) => void;

/** Commits directly to the store, and returns the bodies that it wrote by document id. */
export type ExternalCommit = () => Promise<ReadonlyMap<string, Body>>;

/** Owns one open document: the replica of the editor page's body, the selection and autosave. */
export class DocumentController {
	readonly documentId: string;
	readonly projectId: string;
	readonly saveState = createObservable(SAVED);
	readonly selection = createObservable<BodyRange>({ from: 0, to: 0 });
	/** It is `undefined` while no page shows the body. */
	readonly toolbarState = createObservable<ToolbarState | undefined>(undefined);
	readonly pageLoadCount = createObservable(0);
	private readonly mutex = new Mutex();
	private writer: DocumentWriter;
	private readonly autosave: AutosaveScheduler;
	/** A document can be open on several stacked screens. Only the last page is active. */
	private pages: PageConnection[] = [];
	private isClosed = false;

	constructor(
		private readonly store: RecordStore,
		private readonly clock: Clock,
		private readonly entitlements: Entitlements,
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
		await this.drainPage();
		return this.runExclusive(() => ({ body: this.body, selection: this.selection.getValue() }));
	}

	/** Like `readState`, and makes sure that a stored Version equals the body. */
	async commitVersion(): Promise<{ versionId: string; body: Body; selection: BodyRange }> {
		await this.drainPage();
		return this.runExclusive(async () => {
			const versionId = this.writer.ensureVersion(this.body);
			await this.writeBody(this.body, {});
			return { versionId, body: this.body, selection: this.selection.getValue() };
		});
	}

	/**
	 * Applies `editBody` to the current body. The result is committed before the page shows it,
	 * so a rejection changes nothing. With `options.version`, the previous body is a Version too.
	 */
	async applyChange(
		editBody: BodyEdit,
		options: Pick<WriteOptions, "version" | "changes"> = {},
	): Promise<void> {
		await this.drainPage();
		await this.runExclusive(async () => {
			const transform = new Transform(this.body);
			editBody(transform, this.selection.getValue());
			if (transform.docChanged) assertPurchased(this.entitlements);
			// A step does not validate the nodes inside its slice, and an invalid body would not reopen.
			transform.doc.check();
			// Words typed during another change can leave the body over the limit.
			if (countWords(transform.doc) > countWords(this.body)) assertWithinWordLimit(transform.doc);
			const isReplacement = options.version && transform.docChanged;
			if (isReplacement || isLargeDeletion(transform))
				await this.writer.preserveBodyForReplacement(this.body);
			await this.writeBody(transform.doc, options);
			if (!transform.docChanged) return;

			const cursorPosition = transform.changedRange()?.to ?? this.selection.getValue().to;
			this.showTransform(transform, { from: cursorPosition, to: cursorPosition });
		});
	}

	/**
	 * Stores everything typed so far, runs `commit` and shows the body that it wrote. The page rebases
	 * what is typed meanwhile. If the typed text cannot be stored, `commit` does not run.
	 */
	async runExternalCommit(commit: ExternalCommit): ReturnType<ExternalCommit> {
		await this.drainPage();
		return this.mutex.runExclusive(async () => {
			if (this.isClosed) return commit();
			await this.writeBody(this.body, {});
			const bodies = await commit();
			const body = bodies.get(this.documentId);
			const document = this.store.getRecord("documents", this.documentId);
			if (body && document) this.replaceBody(document, body);
			return bodies;
		});
	}

	/** Stores everything typed so far. A failure is reported through `saveState` and retried. */
	async flushEdits(): Promise<void> {
		// In the background, the app can be suspended before the page answers or the timeout fires.
		await Promise.all([this.saveReplica({ addsVersion: false }), this.drainPage()]);
		await this.saveReplica({ addsVersion: true });
	}

	/** Resolves once everything typed so far has left the page, which can then be unmounted. */
	async drainPage(): Promise<void> {
		await this.getActivePage()?.drainSteps();
	}

	/** Attaches an editor page. Any other page is inactive until this one disconnects. */
	connectPage(postMessage: (message: HostMessage) => void): PageLink {
		const page = new PageConnection(this.clock, postMessage);
		this.pages.push(page);
		return {
			receiveMessage: (message) => this.receivePageMessage(page, message),
			disconnectPage: () => this.disconnectPage(page),
		};
	}

	sendCommand(command: EditorCommand): void {
		this.getActivePage()?.sendCommand(command);
	}

	/** Selects `range` and scrolls to it. A page that loads later starts there. */
	revealRange(range: BodyRange): void {
		this.setSelection(range);
		this.sendCommand({ type: "revealRange", range });
	}

	getSelectionAnchor(): SelectionAnchor | undefined {
		return createSelectionAnchor(this.body, this.selection.getValue());
	}

	/** Selects the anchor's text if it is unchanged, and otherwise collapses the current selection. */
	restoreSelection(anchor: SelectionAnchor | undefined): void {
		const { to } = this.selection.getValue();
		this.revealRange((anchor && resolveSelectionAnchor(this.body, anchor)) ?? { from: to, to });
	}

	/** Stores everything typed so far, then stops. Later calls reject with `vaultLocked`. */
	async closeForLock(): Promise<void> {
		// Ends IME composition, and keeps further keystrokes from arriving after the last save.
		this.sendCommand({ type: "blur" });
		await this.drainPage();
		await this.saveReplica({ addsVersion: true, isLocking: true });
		this.closeWithoutSaving();
	}

	closeWithoutSaving(): void {
		this.isClosed = true;
		this.autosave.cancelTimers();
	}

	private getActivePage(): PageConnection | undefined {
		return this.pages.at(-1);
	}

	private receivePageMessage(page: PageConnection, message: PageMessage): Promise<void> {
		// Decided on arrival, so that a page connecting meanwhile does not discard a waiting update.
		const isActive = page === this.getActivePage();
		return this.mutex.runExclusive(() => {
			if (this.isClosed || !isActive) return;
			if (message.type === "ready") {
				page.loadBody(this.body, this.selection.getValue());
				this.pageLoadCount.setValue(this.pageLoadCount.getValue() + 1);
			}
			if (message.type === "drained") page.completeDrain(message.revision);
			if (message.type === "update" && page.isUpdateCurrent(message))
				this.applyUpdate(page, message);
		});
	}

	private async disconnectPage(page: PageConnection): Promise<void> {
		await this.mutex.runExclusive(() => {
			page.resolveDrains();
			const wasActive = page === this.getActivePage();
			this.pages = this.pages.filter((otherPage) => otherPage !== page);
			if (!wasActive || this.isClosed) return;
			this.toolbarState.setValue(undefined);
			this.getActivePage()?.loadBody(this.body, this.selection.getValue());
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
		if (JSON.stringify(update.toolbarState) !== JSON.stringify(this.toolbarState.getValue()))
			this.toolbarState.setValue(update.toolbarState);
		page.confirmUpdate(update);
	}

	private replaceBody(document: DocumentRecord, storedBody: Body): void {
		const transform = createBodyReplacement(this.body, storedBody);
		this.writer = new DocumentWriter(this.store, this.clock, document, transform.doc);
		if (!transform.docChanged) return;
		const { from, to } = this.selection.getValue();
		const { mapping } = transform;
		this.showTransform(transform, { from: mapping.map(from), to: mapping.map(to) });
	}

	private showTransform(transform: Transform, selection: BodyRange): void {
		this.body = transform.doc;
		this.setSelection(selection);
		for (const page of this.pages.slice(0, -1)) page.invalidateBody();
		// An open sheet acts on the selection, so a change from sync must not collapse it.
		const cursorPosition = selection.from === selection.to ? selection.to : null;
		this.getActivePage()?.applySteps(transform.steps, cursorPosition);
	}

	private setSelection(range: BodyRange): void {
		this.selection.setValue(clampRange(this.body, range));
	}

	private saveReplica({ addsVersion, isLocking }: SaveOptions): Promise<void> {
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
				// A pending cursor position or Version is retried without a failed `saveState`.
				if (!this.writer.isBodyStored(this.body))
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
