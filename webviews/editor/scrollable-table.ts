import { type AnyExtension, Extension } from "@tiptap/core";
import { Table, TableView } from "@tiptap/extension-table";
import { Plugin } from "@tiptap/pm/state";

/**
 * A wide table scrolls in its wrapper, which the keyboard must be able to reach. While the body is
 * editable the caret does that, and a `tabindex` would take the focus from the editor on each tap.
 */
function setFocusAttributes(wrapper: Element, isEditable: boolean): void {
	if (isEditable) {
		wrapper.setAttribute("contenteditable", "true");
		wrapper.removeAttribute("tabindex");
	} else {
		wrapper.setAttribute("tabindex", "0");
		wrapper.removeAttribute("contenteditable");
	}
}

class ScrollableTableView extends TableView {
	constructor(...[node, cellMinWidth, view, attributes]: ConstructorParameters<typeof TableView>) {
		super(node, cellMinWidth, view, attributes);
		setFocusAttributes(this.dom, view?.editable === true);
	}
}

/** ProseMirror updates no node view when only `editable` changes. */
const TableFocus = Extension.create({
	name: "tableFocus",
	addProseMirrorPlugins: () => [
		new Plugin({
			view(view) {
				let isEditable = view.editable;
				return {
					update() {
						if (view.editable === isEditable) return;
						isEditable = view.editable;
						for (const wrapper of view.dom.querySelectorAll(".tableWrapper"))
							setFocusAttributes(wrapper, isEditable);
					},
				};
			},
		}),
	],
});

/** Returns `extensions` with tables that the keyboard can scroll. */
export function addScrollableTables(extensions: readonly AnyExtension[]): AnyExtension[] {
	return extensions.flatMap((extension) =>
		extension.name === Table.name
			? [extension.configure({ View: ScrollableTableView }), TableFocus]
			: extension,
	);
}
