import type { JSONContent } from "@tiptap/core";
import { Fragment, type Node } from "@tiptap/pm/model";
import { AppError } from "@/src/services/app-error";
import { type Coroutine, runCoroutine } from "./coroutine";
import { bodySchema } from "./schema/body-schema";

/** A document's rich text: an immutable ProseMirror `doc` node. */
export type Body = Node;

export type BodyJson = { type: "doc"; content: unknown[] };

/** Two ProseMirror positions in a body, with `from <= to`. */
export interface BodyRange {
	readonly from: number;
	readonly to: number;
}

const MAX_CACHE_UNIT_SIZE = 2_000;

/** Nodes are immutable and shared between edits, so only changed blocks are serialized again. */
const nodeJsonCache = new WeakMap<Node, JSONContent>();

/**
 * True if a cache of nodes holds none of the descendants of `node`. With an entry for every cell of
 * a long table, a `WeakMap` would block the thread each time that it grows.
 */
export function isCacheUnit(node: Node): boolean {
	return node.isTextblock || node.nodeSize <= MAX_CACHE_UNIT_SIZE;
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
	return runCoroutine(parseBodyAsCoroutine(json));
}

export function* parseBodyAsCoroutine(json: BodyJson): Coroutine<Body> {
	try {
		return yield* parseNode(json as JSONContent);
	} catch {
		throw new AppError("recordUnreadable", "json does not match the rich-text schema");
	}
}

function* parseNode(json: JSONContent): Coroutine<Node> {
	if (!json.content || isTextblockJson(json)) {
		const block = bodySchema.nodeFromJSON(omitDefaultAttributes(json));
		block.check();
		yield;
		return block;
	}
	const children: Node[] = [];
	for (const child of json.content) children.push(yield* parseNode(child));
	const container = bodySchema.nodeFromJSON({ ...omitDefaultAttributes(json), content: undefined });
	const content = Fragment.fromArray(children);
	if (!container.type.validContent(content))
		throw new RangeError(`invalid content in ${json.type}`);
	return container.copy(content);
}

/**
 * Nodes that are created without attributes share one object of defaults. Otherwise each cell of a
 * table has two of its own, which the garbage collector must copy and mark.
 */
function omitDefaultAttributes(json: JSONContent): JSONContent {
	const { type = "", attrs } = json;
	const specs = bodySchema.nodes[type]?.spec.attrs;
	for (const name in attrs) {
		if (attrs[name] !== specs?.[name]?.default) return json;
	}
	return { ...json, attrs: undefined };
}

export function isTextblockJson({ type = "" }: JSONContent): boolean {
	return bodySchema.nodes[type]?.isTextblock === true;
}

export function serializeBody(body: Body): BodyJson {
	return serializeNode(body) as BodyJson;
}

/** Equals `node.toJSON()`. The result is cached, so the caller must not change it. */
export function serializeNode(node: Node): JSONContent {
	const cachedJson = nodeJsonCache.get(node);
	if (cachedJson) return cachedJson;
	const json = isCacheUnit(node)
		? node.toJSON()
		: { ...node.copy().toJSON(), content: node.children.map(serializeNode) };
	nodeJsonCache.set(node, json);
	return json;
}

/** Returns the text with "\n" between blocks. It omits citations and footnotes. */
export function getPlainText(
	node: Node,
	{ from, to }: BodyRange = { from: 0, to: node.content.size },
): string {
	return node.textBetween(from, to, "\n", (leaf) => (leaf.type.name === "hardBreak" ? "\n" : ""));
}
