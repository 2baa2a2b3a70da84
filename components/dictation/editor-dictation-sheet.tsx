import type { ReactNode } from "react";
import type { EditorSheetProps } from "@/components/editor/editor-sheet-props";
import { insertDictation } from "@/src/actions/dictation";
import { DictationSheet } from "./dictation-sheet";

export function EditorDictationSheet({ controller, ...sheet }: EditorSheetProps): ReactNode {
	return (
		<DictationSheet
			{...sheet}
			draftKey={{ ownerId: controller.documentId, formName: "dictation" }}
			projectId={controller.projectId}
			getTarget={() => controller.getSelectionAnchor()}
			restoreTarget={(anchor) => controller.restoreSelection(anchor)}
			onInsert={(text) => insertDictation(controller, text)}
		/>
	);
}
