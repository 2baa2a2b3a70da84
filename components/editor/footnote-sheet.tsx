import { type ReactNode, useRef, useState } from "react";
import { Sheet } from "@/components/ui/sheet";
import type { SheetFormHandle } from "@/components/ui/sheet-form-footer";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useFormDraft } from "@/hooks/use-form-draft";
import type { TextRun } from "@/src/documents/schema/footnote";
import { findSelectedNode } from "@/src/editor/inline-nodes";
import type { EditorSheetProps } from "./editor-sheet-props";
import { FootnoteForm, type FootnoteFormProps } from "./footnote-form";

/**
 * Edits the selected footnote, or writes a new one for the cursor position. After a lock it opens
 * by itself with the unsaved text, which becomes a new footnote if its paragraph has changed.
 */
export function FootnoteSheet({ controller, isOpen, onClose }: EditorSheetProps): ReactNode {
	const formRef = useRef<SheetFormHandle>(null);
	const [unsavedRuns, setUnsavedRuns] = useState<TextRun[]>();

	function closeSheet(): void {
		setUnsavedRuns(undefined);
		onClose();
	}

	useFormDraft({
		ownerId: controller.documentId,
		formName: "footnote",
		getUnsavedValues: () =>
			unsavedRuns && { runs: unsavedRuns, anchor: controller.getSelectionAnchor() },
		restoreValues: ({ runs, anchor }) => {
			controller.restoreSelection(anchor);
			setUnsavedRuns(runs);
		},
	});

	const isVisible = isOpen || unsavedRuns !== undefined;
	return (
		<Sheet
			title="Footnote"
			isOpen={isVisible}
			isDismissible={false}
			onClose={() => (formRef.current?.requestClose ?? closeSheet)()}
		>
			<FootnoteLoader
				ref={formRef}
				controller={controller}
				unsavedRuns={unsavedRuns}
				// A closing keyboard can apply an autocorrection, which must not reopen the sheet.
				onChange={isVisible ? setUnsavedRuns : undefined}
				onClose={closeSheet}
			/>
		</Sheet>
	);
}

function FootnoteLoader(props: Omit<FootnoteFormProps, "storedRuns">): ReactNode {
	const { controller } = props;
	const { value: state } = useAsyncValue(controller.documentId, () => controller.readState());
	if (!state) return null;
	const footnote = findSelectedNode(state.body, state.selection, "footnote");
	return <FootnoteForm {...props} storedRuns={footnote?.attrs.runs} />;
}
