import type { Node } from "@tiptap/pm/model";
import { bodySchema } from "@/src/documents/schema/body-schema";

/** Returns blocks with every mark, and with the nodes that the sample project lacks. */
export function createFormattedBlocks(): Node[] {
	const markedTexts = Object.keys(bodySchema.marks).map((name) =>
		bodySchema.text(name, [bodySchema.mark(name)]),
	);
	const listItem = bodySchema.node("listItem", null, [
		bodySchema.node("paragraph", { dir: "rtl" }, bodySchema.text("עדות")),
	]);
	return [
		bodySchema.node("paragraph", null, [
			...markedTexts,
			bodySchema.node("hardBreak"),
			bodySchema.text("Zoë’s note"),
			bodySchema.node("footnote", { runs: [{ text: "See Hadley.", marks: ["italic"] }] }),
		]),
		bodySchema.node("horizontalRule"),
		bodySchema.node("bulletList", null, listItem),
		bodySchema.node("orderedList", { start: 4 }, listItem),
	];
}
