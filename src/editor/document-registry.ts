import type { Clock } from "@/src/services/clock";
import type { Unsubscribe } from "@/src/services/observable";
import type { RecordStore } from "@/src/stores/record-store";
import { DocumentController } from "./document-controller";
import { loadCursorPosition, loadDocumentBody } from "./document-storage";

/** Gives every caller the same `DocumentController` for a document, until the vault locks. */
export class DocumentRegistry {
	private readonly controllers = new Map<string, DocumentController>();
	private readonly unsubscribe: Unsubscribe;

	constructor(
		private readonly store: RecordStore,
		private readonly clock: Clock,
	) {
		this.unsubscribe = store.subscribeToTable("documents", () => this.closeDeletedDocuments());
	}

	/** Rejects with `recordNotFound` or `recordUnreadable`. To only read a body, use `loadDocumentBody`. */
	async openDocument(documentId: string): Promise<DocumentController> {
		const openController = this.controllers.get(documentId);
		if (openController) return openController;
		const [document, body, cursorPosition] = await Promise.all([
			this.store.loadRecord("documents", documentId),
			loadDocumentBody(this.store, documentId),
			loadCursorPosition(this.store, documentId),
		]);
		// A concurrent call may have opened the document during the load.
		const controller =
			this.controllers.get(documentId) ??
			new DocumentController(this.store, this.clock, document, body, cursorPosition);
		this.controllers.set(documentId, controller);
		return controller;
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

	private closeDeletedDocuments(): void {
		for (const [documentId, controller] of this.controllers) {
			if (this.store.getRecord("documents", documentId)) continue;
			controller.closeWithoutSaving();
			this.controllers.delete(documentId);
		}
	}
}
