import { Mutex } from "async-mutex";
import type { Unsubscribe } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { createForegroundSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import type { RecordStore } from "@/src/stores/record-store";
import { DocumentController, type ExternalCommit } from "./document-controller";
import { loadBodyForEditing, loadCursorPosition } from "./document-storage";

/** Gives every caller the same `DocumentController` for a document, until the vault locks. */
export class DocumentRegistry {
	private readonly controllers = new Map<string, DocumentController>();
	/** Keeps a document from opening with a body that an external commit is replacing. */
	private readonly mutex = new Mutex();
	private readonly unsubscribe: Unsubscribe;

	constructor(
		private readonly store: RecordStore,
		private readonly services: Pick<Services, "clock" | "entitlements" | "isAppActive">,
	) {
		this.unsubscribe = store.subscribeToTable("documents", () => this.closeDeletedDocuments());
	}

	/** Rejects with `recordNotFound` or `recordUnreadable`. To only read a body, use `loadDocumentBody`. */
	async openDocument(documentId: string): Promise<DocumentController> {
		return (
			this.controllers.get(documentId) ??
			// A concurrent call may have opened the document by the time that the mutex is free.
			this.mutex.runExclusive(
				() => this.controllers.get(documentId) ?? this.createController(documentId),
			)
		);
	}

	findOpenDocument(documentId: string): DocumentController | undefined {
		return this.controllers.get(documentId);
	}

	/** Runs `commit` through the controller of each open document among `recordIds`. */
	runExternalCommit(recordIds: ReadonlySet<string>, commit: ExternalCommit): Promise<void> {
		return this.mutex.runExclusive(async () => {
			let outerCommit = commit;
			for (const [documentId, controller] of this.controllers) {
				const innerCommit = outerCommit;
				if (recordIds.has(documentId))
					outerCommit = () => controller.runExternalCommit(innerCommit);
			}
			await outerCommit();
		});
	}

	/** Stores the pending edits of every open document. */
	async flushDocuments(): Promise<void> {
		await Promise.all([...this.controllers.values()].map((controller) => controller.flushEdits()));
	}

	async closeDocuments(): Promise<void> {
		await Promise.all(
			[...this.controllers.values()].map((controller) => controller.closeForLock()),
		);
		this.controllers.clear();
		this.unsubscribe();
	}

	private async createController(documentId: string): Promise<DocumentController> {
		// The first slice starts after decryption, so that a short body opens without a pause.
		let yieldIfDue: YieldIfDue | undefined;
		const [, body, cursorPosition] = await Promise.all([
			this.store.loadRecord("documents", documentId),
			loadBodyForEditing(this.store, documentId, () => {
				yieldIfDue ??= createForegroundSlicer(this.services);
				return yieldIfDue();
			}),
			loadCursorPosition(this.store, documentId),
		]);
		// This rejects if the document was deleted, or the vault locked, during a pause.
		const document = await this.store.loadRecord("documents", documentId);
		const controller = new DocumentController(
			this.store,
			this.services.clock,
			this.services.entitlements,
			document,
			body,
			cursorPosition,
		);
		this.controllers.set(documentId, controller);
		return controller;
	}

	private closeDeletedDocuments(): void {
		for (const [documentId, controller] of this.controllers) {
			if (this.store.getRecord("documents", documentId)) continue;
			controller.closeWithoutSaving();
			this.controllers.delete(documentId);
		}
	}
}
