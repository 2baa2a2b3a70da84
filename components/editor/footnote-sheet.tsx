import { type ReactNode, useRef } from "react";
import { Sheet } from "@/components/ui/sheet";
import type { SheetFormHandle } from "@/components/ui/sheet-form-footer";
import { useAsyncValue } from "@/hooks/use-async-value";
import { findSelectedNode } from "@/src/editor/inline-nodes";
import type { EditorSheetProps } from "./editor-sheet-props";
import { FootnoteForm, type FootnoteFormProps } from "./footnote-form";

/** Edits the selected footnote, or writes a new one for the cursor position. */
export function FootnoteSheet({ controller, isOpen, onClose }: EditorSheetProps): ReactNode {
	const formRef = useRef<SheetFormHandle>(null);
	return (
		<Sheet
			title="Footnote"
			isOpen={isOpen}
			isDismissible={false}
			onClose={() => (formRef.current?.requestClose ?? onClose)()}
		>
			<FootnoteLoader ref={formRef} controller={controller} onClose={onClose} />
		</Sheet>
	);
}

function FootnoteLoader(props: Omit<FootnoteFormProps, "position" | "storedRuns">): ReactNode {
	const { controller } = props;
	const { value: state } = useAsyncValue(controller.documentId, () => controller.readState());
	if (!state) return null;
	const footnote = findSelectedNode(state.body, state.selection, "footnote");
	return (
		<FootnoteForm {...props} position={state.selection.to} storedRuns={footnote?.attrs.runs} />
	);
}
