import type { Node } from "@tiptap/pm/model";
import { AppError } from "@/src/services/app-error";
import { bodySchema } from "./schema/body-schema";

/** A document's rich text: an immutable ProseMirror `doc` node. */
export type Body = Node;

export type BodyJson = { type: "doc"; content: unknown[] };

/** Two ProseMirror positions in a body, with `from <= to`. */
export interface BodyRange {
	readonly from: number;
	readonly to: number;
}

export function clampRange(body: Body, { from, to }: BodyRange): BodyRange {
	const { size } = body.content;
	return { from: Math.min(from, size), to: Math.min(to, size) };
}

/** Creates one paragraph for each line of `text`. */
export function createBodyFromText(text: string): Body {
	const paragraphs = text
		.split("\n")
		.map((line) => bodySchema.node("paragraph", null, line ? bodySchema.text(line) : []));
	return bodySchema.node("doc", null, paragraphs);
}

/** Throws `recordUnreadable` if `json` does not fit the rich-text schema. */
export function parseBody(json: BodyJson): Body {
	try {
		const body = bodySchema.nodeFromJSON(json);
		body.check();
		return body;
	} catch {
		throw new AppError("recordUnreadable", "json does not match the rich-text schema");
	}
}

export function serializeBody(body: Body): BodyJson {
	return body.toJSON();
}

/** Returns the text with "\n" between blocks. It omits citations and footnotes. */
export function getPlainText(
	node: Node,
	{ from, to }: BodyRange = { from: 0, to: node.content.size },
): string {
	return node.textBetween(from, to, "\n", (leaf) => (leaf.type.name === "hardBreak" ? "\n" : ""));
}
