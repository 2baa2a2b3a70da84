import type { Node } from "@tiptap/pm/model";
import { TextSelection } from "@tiptap/pm/state";
import type { Body, BodyRange } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import type { TextRun } from "@/src/documents/schema/footnote";
import type { DocumentController } from "./document-controller";

type InlineNodeName = "footnote" | "citation";

/** Returns the node if `selection` is exactly one node of that type. */
export function findSelectedNode(
	body: Body,
	{ from, to }: BodyRange,
	nodeName: InlineNodeName,
): Node | undefined {
	const node = body.nodeAt(from);
	return node?.type.name === nodeName && to === from + node.nodeSize ? node : undefined;
}

/** Replaces the selected footnote, or adds one after the selection. */
export function saveFootnote(controller: DocumentController, runs: TextRun[]): Promise<void> {
	return controller.applyChange((transform, selection) => {
		const { doc } = transform;
		const footnote = bodySchema.node("footnote", { runs });
		const end = doc.resolve(selection.to);
		if (findSelectedNode(doc, selection, "footnote"))
			transform.replaceWith(selection.from, selection.to, footnote);
		else transform.insert(TextSelection.between(end, end).to, footnote);
	});
}

export function deleteSelectedNode(
	controller: DocumentController,
	nodeName: InlineNodeName,
): Promise<void> {
	return controller.applyChange((transform, selection) => {
		if (findSelectedNode(transform.doc, selection, nodeName))
			transform.delete(selection.from, selection.to);
	});
}
