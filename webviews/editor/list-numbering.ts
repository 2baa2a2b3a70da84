import { combineTransactionSteps } from "@tiptap/core";
import { isHistoryTransaction } from "@tiptap/pm/history";
import { Plugin, type Transaction } from "@tiptap/pm/state";
import { renumberLists } from "@/src/documents/list-numbering";
import { isHostTransaction } from "./replica-client";

/** ProseMirror copies `start` to both halves of a split list, and Backspace on an empty item splits. */
export const listNumberingPlugin = new Plugin({
	appendTransaction(transactions, oldState, newState) {
		if (!transactions.some(isUserEdit)) return null;
		const edit = combineTransactionSteps(oldState.doc, [...transactions]);
		const editStepCount = edit.steps.length;
		renumberLists(edit, oldState.selection.from);

		const transaction = newState.tr;
		for (const step of edit.steps.slice(editStepCount)) transaction.step(step);
		return transaction.docChanged ? transaction : null;
	},
});

function isUserEdit(transaction: Transaction): boolean {
	return (
		transaction.docChanged && !isHostTransaction(transaction) && !isHistoryTransaction(transaction)
	);
}
