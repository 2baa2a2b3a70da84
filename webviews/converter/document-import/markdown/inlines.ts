import type { Link, PhrasingContent } from "mdast";
import { addNotice, type NoticeCounts } from "@/src/documents/formats/import-notices";
import type { MarkName } from "@/src/documents/schema/footnote";
import { createText, type NodeJson } from "../nodes";
import { type HtmlContext, readHtmlTag } from "./html";

const MARKS_BY_NODE_TYPE = { strong: "bold", emphasis: "italic", delete: "strike" } as const;

export interface InlineContext {
	readonly noticeCounts: NoticeCounts;
	readFootnote(identifier: string): NodeJson[];
}

export function readInlines(nodes: PhrasingContent[], context: InlineContext): NodeJson[] {
	const htmlContext = { ...context, openMarks: new Set<MarkName>() };
	return nodes.flatMap((node) => readInline(node, [], htmlContext));
}

function readInline(
	node: PhrasingContent,
	parentMarks: MarkName[],
	context: InlineContext & HtmlContext,
): NodeJson[] {
	const marks = [...parentMarks, ...context.openMarks];
	switch (node.type) {
		case "text":
			return createText(node.value.replaceAll("\n", " "), marks);
		case "strong":
		case "emphasis":
		case "delete": {
			const childMarks = [...parentMarks, MARKS_BY_NODE_TYPE[node.type]];
			return node.children.flatMap((child) => readInline(child, childMarks, context));
		}
		case "link":
		case "linkReference":
			if (node.type === "linkReference" || !isUrlVisible(node))
				addNotice(context.noticeCounts, "linkUrl");
			return node.children.flatMap((child) => readInline(child, parentMarks, context));
		case "image":
		case "imageReference":
			addNotice(context.noticeCounts, "image");
			return createText(node.alt?.replaceAll("\n", " ") ?? "", marks);
		case "inlineCode":
			addNotice(context.noticeCounts, "code");
			return createText(node.value.replaceAll("\n", " "), marks);
		case "break":
			return [{ type: "hardBreak" }];
		case "footnoteReference":
			return context.readFootnote(node.identifier);
		case "html":
			return readHtmlTag(node.value, marks, context);
	}
}

function isUrlVisible({ url, children: [child] }: Link): boolean {
	return (
		child?.type === "text" && [url, url.replace(/^(http:\/\/|mailto:)/, "")].includes(child.value)
	);
}
