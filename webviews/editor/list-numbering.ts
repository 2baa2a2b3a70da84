import { combineTransactionSteps } from "@tiptap/core";
import { isHistoryTransaction } from "@tiptap/pm/history";
import type { Node, ResolvedPos } from "@tiptap/pm/model";
import { Plugin, type Transaction } from "@tiptap/pm/state";
import type { Mapping } from "@tiptap/pm/transform";
import type { BodyRange } from "@/src/documents/body";
import { isHostTransaction } from "./replica-client";

/** Sibling lists share one if each starts where the previous one ends. */
interface Counter {
	nextNumber: number;
}

/** The range is that of the list's content. */
interface ListRange extends BodyRange {
	readonly node: Node;
}

/**
 * Keeps consecutive numbers consecutive when the user splits, joins or resizes a list. ProseMirror
 * copies `start` to both halves of a split, and even Backspace on an empty item is one.
 */
export const listNumberingPlugin = new Plugin({
	appendTransaction(transactions, oldState, newState) {
		if (!transactions.some(isUserEdit)) return null;
		const edit = combineTransactionSteps(oldState.doc, [...transactions]);
		const position = findOutermostListPosition(oldState.selection.$from) ?? 0;
		const counters = mapCounters(findSiblingLists(oldState.doc.resolve(position)), edit.mapping);
		const newLists = findSiblingLists(newState.doc.resolve(edit.mapping.map(position, -1)));

		const transaction = newState.tr;
		for (const { node, from, to } of newLists) {
			// A list that the edit created has no counter, and keeps the number that was typed or pasted.
			const counter = counters.get(from) ?? counters.get(to);
			if (!counter) continue;
			if (node.attrs.start !== counter.nextNumber)
				transaction.setNodeAttribute(from - 1, "start", counter.nextNumber);
			counter.nextNumber += node.childCount;
		}
		const changedRange = edit.changedRange();
		if (changedRange) joinConsecutiveLists(transaction, changedRange);
		return transaction.docChanged ? transaction : null;
	},
});

function findOutermostListPosition($position: ResolvedPos): number | undefined {
	for (let depth = 1; depth <= $position.depth; depth++) {
		if (isOrderedList($position.node(depth))) return $position.before(depth);
	}
	return undefined;
}

function findSiblingLists($position: ResolvedPos): ListRange[] {
	const lists: ListRange[] = [];
	$position.parent.forEach((node, offset) => {
		const from = $position.start() + offset + 1;
		if (isOrderedList(node)) lists.push({ node, from, to: from + node.content.size });
	});
	return lists;
}

/** Returns each list's counter by the new position of each edge that `mapping` does not delete. */
function mapCounters(lists: ListRange[], mapping: Mapping): Map<number, Counter> {
	const counters = new Map<number, Counter>();
	let counter: Counter = { nextNumber: 1 };
	for (const [index, { node, from, to }] of lists.entries()) {
		if (!areConsecutiveLists(lists[index - 1]?.node, node))
			counter = { nextNumber: node.attrs.start };
		for (const edge of [mapping.mapResult(from, -1), mapping.mapResult(to, 1)])
			if (!edge.deleted) counters.set(edge.pos, counter);
	}
	return counters;
}

function joinConsecutiveLists(transaction: Transaction, { from, to }: BodyRange): void {
	transaction.doc.nodesBetween(Math.max(from - 1, 0), to, (node, position, parent, index) => {
		if (areConsecutiveLists(node, parent?.children[index + 1]))
			transaction.join(transaction.mapping.map(position + node.nodeSize));
		return !node.isTextblock;
	});
}

function areConsecutiveLists(first: Node | undefined, second: Node | undefined): boolean {
	if (!first || !second || !isOrderedList(first) || !isOrderedList(second)) return false;
	const { type, start } = first.attrs;
	return second.attrs.type === type && second.attrs.start === start + first.childCount;
}

function isOrderedList({ type }: Node): boolean {
	return type.name === "orderedList";
}

function isUserEdit(transaction: Transaction): boolean {
	return (
		transaction.docChanged && !isHostTransaction(transaction) && !isHistoryTransaction(transaction)
	);
}
