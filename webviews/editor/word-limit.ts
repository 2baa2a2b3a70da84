import { Plugin } from "@tiptap/pm/state";
import { countWords, MAX_DOCUMENT_WORD_COUNT } from "@/src/documents/word-count";
import { postPageMessage } from "./post-page-message";
import { isHostTransaction } from "./replica-client";

export const wordLimitPlugin = new Plugin({
	filterTransaction: (transaction, state) => {
		const { doc } = transaction;
		// A word takes at least one position, so a smaller body needs no count.
		if (doc.content.size <= MAX_DOCUMENT_WORD_COUNT) return true;
		// Refusing steps that the app has committed would make the page diverge from the replica.
		if (isHostTransaction(transaction)) return true;
		if (countWords(doc) <= Math.max(MAX_DOCUMENT_WORD_COUNT, countWords(state.doc))) return true;
		postPageMessage({ type: "wordLimitExceeded" });
		return false;
	},
});
