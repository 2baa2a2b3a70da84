import { mapRange } from "@/src/ai/passage/map-range";
import type { Body, BodyRange } from "@/src/documents/body";
import type { DocumentController } from "@/src/editor/document-controller";
import { deleteSelectedNode, findSelectedNode } from "@/src/editor/inline-nodes";

/** The state before the deletion. */
interface FootnoteDeletion {
	readonly body: Body;
	readonly selection: BodyRange;
}

export async function deleteSelectedFootnote(
	controller: DocumentController,
): Promise<FootnoteDeletion> {
	const deletion = await controller.readState();
	await deleteSelectedNode(controller, "footnote");
	return deletion;
}

/** Unlike the editor's Undo, this keeps later edits and needs no page. */
export function restoreFootnote(
	controller: DocumentController,
	{ body, selection }: FootnoteDeletion,
): Promise<void> {
	const footnote = findSelectedNode(body, selection, "footnote");
	return controller.applyChange((transform) => {
		const { range } = mapRange(body, transform.doc, { from: selection.from, to: selection.from });
		if (footnote && !transform.doc.nodeAt(range.from)?.eq(footnote))
			transform.insert(range.from, footnote);
	});
}
