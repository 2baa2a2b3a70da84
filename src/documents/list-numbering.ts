import type { Node, ResolvedPos } from "@tiptap/pm/model";
import type { Mapping, Transform } from "@tiptap/pm/transform";
import type { BodyRange } from "./body";

/** Sibling lists share one if each starts where the previous one ends. */
interface Counter {
	/** The numbering style, such as "a" or "I". */
	readonly type: string | null;
	nextNumber: number;
}

/** The range is that of the list's content. */
interface ListRange extends BodyRange {
	readonly node: Node;
}

interface MappedCounters {
	/** Each list's counter, by the new position of each edge that the edit did not delete. */
	readonly countersByEdge: Map<number, Counter>;
	/** The lists that lost an edge, in order. */
	readonly replacedLists: { readonly node: Node; readonly counter: Counter }[];
}

/**
 * Adds the steps that keep consecutive numbers consecutive after `edit` has split, joined, resized
 * or replaced a list. `startPosition` is where the edit starts in `edit.before`.
 */
export function renumberLists(edit: Transform, startPosition: number): void {
	const changedRange = edit.changedRange();
	const position = findOutermostListPosition(edit.before.resolve(startPosition)) ?? 0;
	const oldLists = findSiblingLists(edit.before.resolve(position));
	const newLists = findSiblingLists(edit.doc.resolve(edit.mapping.map(position, -1)));
	const counters = mapCounters(oldLists, edit.mapping);

	let previousCounter: Counter | undefined;
	for (const list of newLists) {
		const counter = takeCounter(counters, list, previousCounter);
		// A list without a counter keeps the number that was typed or pasted.
		if (!counter) continue;
		if (list.node.attrs.start !== counter.nextNumber)
			edit.setNodeAttribute(list.from - 1, "start", counter.nextNumber);
		counter.nextNumber += list.node.childCount;
		previousCounter = counter;
	}
	if (changedRange) joinConsecutiveLists(edit, changedRange);
}

export function isOrderedList({ type }: Node): boolean {
	return type.name === "orderedList";
}

/** Finds the list around `$position`, or else the one that starts there. */
function findOutermostListPosition($position: ResolvedPos): number | undefined {
	for (let depth = 1; depth <= $position.depth; depth++) {
		if (isOrderedList($position.node(depth))) return $position.before(depth);
	}
	return $position.nodeAfter && isOrderedList($position.nodeAfter) ? $position.pos : undefined;
}

function findSiblingLists($position: ResolvedPos): ListRange[] {
	const lists: ListRange[] = [];
	$position.parent.forEach((node, offset) => {
		const from = $position.start() + offset + 1;
		if (isOrderedList(node)) lists.push({ node, from, to: from + node.content.size });
	});
	return lists;
}

function mapCounters(lists: ListRange[], mapping: Mapping): MappedCounters {
	const counters: MappedCounters = { countersByEdge: new Map(), replacedLists: [] };
	let counter: Counter = { type: null, nextNumber: 1 };
	for (const [index, { node, from, to }] of lists.entries()) {
		if (!areConsecutiveLists(lists[index - 1]?.node, node))
			counter = { type: node.attrs.type, nextNumber: node.attrs.start };
		const edges = [mapping.mapResult(from, -1), mapping.mapResult(to, 1)];
		for (const edge of edges) if (!edge.deleted) counters.countersByEdge.set(edge.pos, counter);
		if (edges.some((edge) => edge.deleted)) counters.replacedLists.push({ node, counter });
	}
	return counters;
}

/** A new list has the counter of a list that it replaces, or else of the list that it continues. */
function takeCounter(
	{ countersByEdge, replacedLists }: MappedCounters,
	{ node, from, to }: ListRange,
	previousCounter: Counter | undefined,
): Counter | undefined {
	const ownCounter = countersByEdge.get(from) ?? countersByEdge.get(to);
	if (ownCounter) return ownCounter;
	const index = replacedLists.findIndex((list) => list.node.sameMarkup(node));
	if (index >= 0) return replacedLists.splice(index, 1)[0]?.counter;
	const { type, start } = node.attrs;
	const isContinuation = previousCounter?.type === type && previousCounter?.nextNumber === start;
	return isContinuation ? previousCounter : undefined;
}

function joinConsecutiveLists(edit: Transform, { from, to }: BodyRange): void {
	const stepCount = edit.steps.length;
	edit.doc.nodesBetween(Math.max(from - 1, 0), to, (node, position, parent, index) => {
		if (areConsecutiveLists(node, parent?.children[index + 1]))
			edit.join(edit.mapping.slice(stepCount).map(position + node.nodeSize));
		return !node.isTextblock;
	});
}

function areConsecutiveLists(first: Node | undefined, second: Node | undefined): boolean {
	if (!first || !second || !isOrderedList(first) || !isOrderedList(second)) return false;
	const { type, start } = first.attrs;
	return second.attrs.type === type && second.attrs.start === start + first.childCount;
}
