import type { MarkName, TextRun } from "@/src/documents/schema/footnote";

/** The JSON form of a body node. The app checks it against the rich-text schema. */
export interface NodeJson {
	type: string;
	attrs?: { start?: number; [name: string]: unknown };
	content?: NodeJson[];
	text?: string;
	marks?: { type: MarkName }[];
}

export function createText(text: string, markNames: readonly MarkName[] = []): NodeJson[] {
	if (text === "") return [];
	const marks = [...new Set(markNames)]
		.filter((name) => name !== "subscript" || !markNames.includes("superscript"))
		.map((type) => ({ type }));
	return [marks.length > 0 ? { type: "text", text, marks } : { type: "text", text }];
}

/** Creates text with a hard break for each "\n". */
export function createLines(text: string, markNames: readonly MarkName[] = []): NodeJson[] {
	return text
		.split("\n")
		.flatMap((line) => [{ type: "hardBreak" }, ...createText(line, markNames)])
		.slice(1);
}

export function createParagraph(content: NodeJson[] = []): NodeJson {
	return { type: "paragraph", content };
}

/** A body, quotation or table cell must hold at least one block. */
export function ensureBlock(blocks: NodeJson[]): NodeJson[] {
	return blocks.length > 0 ? blocks : [createParagraph()];
}

export function hasText(node: NodeJson): boolean {
	return node.type === "footnote" || Boolean(node.text?.trim() || node.content?.some(hasText));
}

/** Flattens `blocks` to one line for each paragraph, with list markers as text. */
export function createFootnote(blocks: NodeJson[]): NodeJson {
	const runs: TextRun[] = [];
	for (const { text, marks } of blocks.flatMap(flattenNode).slice(0, -1)) {
		const lastRun = runs.at(-1);
		if (lastRun?.marks.join() === marks.join()) lastRun.text += text;
		else if (lastRun) runs.push({ text, marks });
		else if (text.trim() !== "") runs.push({ text: text.trimStart(), marks });
	}
	return { type: "footnote", attrs: { runs } };
}

function flattenNode({ type, attrs, content = [], text, marks = [] }: NodeJson): TextRun[] {
	if (text) return [{ text, marks: marks.map((mark) => mark.type) }];
	if (type === "bulletList" || type === "orderedList") {
		return content.flatMap((item, index) => [
			createPlainRun(type === "bulletList" ? "• " : `${(attrs?.start ?? 1) + index}. `),
			...flattenNode(item),
		]);
	}
	const runs = content.flatMap(flattenNode);
	const endsLine = ["paragraph", "heading", "hardBreak"].includes(type);
	return endsLine ? [...runs, createPlainRun("\n")] : runs;
}

function createPlainRun(text: string): TextRun {
	return { text, marks: [] };
}
