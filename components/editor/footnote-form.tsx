import Bold from "lucide-react-native/icons/bold";
import Italic from "lucide-react-native/icons/italic";
import Trash from "lucide-react-native/icons/trash";
import Underline from "lucide-react-native/icons/underline";
import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { SheetFormFooter, type SheetFormHandle } from "@/components/ui/sheet-form-footer";
import { TextField } from "@/components/ui/text-field";
import { useShowToast } from "@/contexts/toast-context";
import { useAction } from "@/hooks/use-action";
import { deleteSelectedFootnote, restoreFootnote } from "@/src/actions/footnote-deletion";
import { getRunsText, type TextRun } from "@/src/documents/schema/footnote";
import type { DocumentController } from "@/src/editor/document-controller";
import { saveFootnote } from "@/src/editor/inline-nodes";
import { toggleRunsMark, updateRunsText } from "@/src/editor/text-runs";
import { FootnotePreview } from "./footnote-preview";

const MARK_BUTTONS = [
	{ markName: "bold", label: "Bold", icon: Bold },
	{ markName: "italic", label: "Italic", icon: Italic },
	{ markName: "underline", label: "Underline", icon: Underline },
] as const;

const NO_RUNS: TextRun[] = [];
const EMPTY_RANGE = { from: 0, to: 0 };

export interface FootnoteFormProps {
	ref: Ref<SheetFormHandle>;
	controller: DocumentController;
	/** It is `undefined` for a new footnote. */
	storedRuns: TextRun[] | undefined;
	/** Replaces `storedRuns` as the initial value. */
	unsavedRuns: TextRun[] | undefined;
	onChange?(runs: TextRun[]): void;
	onClose(): void;
}

export function FootnoteForm({
	ref,
	controller,
	storedRuns,
	unsavedRuns,
	onChange,
	onClose,
}: FootnoteFormProps): ReactNode {
	const showToast = useShowToast();
	const initialRuns = storedRuns ?? NO_RUNS;
	const [runs, setRuns] = useState(unsavedRuns ?? initialRuns);
	const [range, setRange] = useState(EMPTY_RANGE);
	const text = getRunsText(runs);
	const saving = useAction(async () => {
		await saveFootnote(controller, runs);
		onClose();
		if (!storedRuns) controller.sendCommand({ type: "focus" });
	}, "inline");
	const restoration = useAction(restoreFootnote);
	const removal = useAction(async () => {
		const deletion = await deleteSelectedFootnote(controller);
		onClose();
		showToast({
			message: "Footnote deleted",
			action: { label: "Undo", onPress: () => restoration.runAction(controller, deletion) },
		});
	});

	function changeRuns(newRuns: TextRun[]): void {
		setRuns(newRuns);
		onChange?.(newRuns);
	}

	function changeText(newText: string): void {
		changeRuns(updateRunsText(runs, newText));
		setRange(EMPTY_RANGE);
	}

	return (
		<>
			<TextField
				label="Footnote text"
				multiline
				autoFocus={!storedRuns}
				value={text}
				errorMessage={saving.errorMessage}
				onChangeText={changeText}
				onSelectionChange={({ nativeEvent: { selection } }) =>
					setRange({ from: selection.start, to: selection.end })
				}
			/>
			<View style={styles.tools}>
				{MARK_BUTTONS.map(({ markName, ...button }) => (
					<IconButton
						key={markName}
						{...button}
						variant="secondary"
						isDisabled={range.from === range.to}
						onPress={() => changeRuns(toggleRunsMark(runs, range, markName))}
					/>
				))}
				<View style={styles.spacer} />
				{storedRuns && (
					<IconButton
						icon={Trash}
						label="Delete footnote"
						color="error"
						onPress={removal.runAction}
					/>
				)}
			</View>
			{runs.some(({ marks }) => marks.length > 0) && <FootnotePreview runs={runs} />}
			<SheetFormFooter
				ref={ref}
				hint={text.trim() ? "Select words to format them." : "Write the footnote to save it."}
				discardQuestion="Discard your changes to this footnote?"
				isPending={saving.isPending}
				isSaveDisabled={!text.trim()}
				hasChanges={() => runs !== initialRuns}
				onSave={saving.runAction}
				onClose={onClose}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	tools: { flexDirection: "row", alignItems: "center", gap: 6 },
	spacer: { flex: 1 },
});
