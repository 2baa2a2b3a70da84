import { Extension } from "@tiptap/core";
import { Plugin } from "@tiptap/pm/state";
import { postPageMessage } from "./post-page-message";
import { isHostTransaction } from "./replica-client";

/** A view that is not editable ignores typing, but would still run a command such as Replace. */
export const ReadOnlyGuard = Extension.create({
	name: "readOnlyGuard",
	addProseMirrorPlugins(): Plugin[] {
		return [
			new Plugin({
				filterTransaction: (transaction) => {
					const isLocalEdit = transaction.docChanged && !isHostTransaction(transaction);
					if (this.editor.options.editable || !isLocalEdit) return true;
					postPageMessage({ type: "editRefused" });
					return false;
				},
			}),
		];
	},
});
