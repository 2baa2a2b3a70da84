import Bold from "lucide-react-native/icons/bold";
import Italic from "lucide-react-native/icons/italic";
import Trash from "lucide-react-native/icons/trash";
import Underline from "lucide-react-native/icons/underline";
import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AlertText } from "@/components/ui/announced-text";
import { Button, ButtonRow } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useShowToast } from "@/contexts/toast-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { getRunsText, type TextRun } from "@/src/documents/schema/footnote";
import type { DocumentController } from "@/src/editor/document-controller";
import { deleteSelectedNode, saveFootnote } from "@/src/editor/inline-nodes";
import { toggleRunsMark, updateRunsText } from "@/src/editor/text-runs";
import { FootnotePreview } from "./footnote-preview";

const MARK_BUTTONS = [
	{ markName: "bold", label: "Bold", icon: Bold },
	{ markName: "italic", label: "Italic", icon: Italic },
	{ markName: "underline", label: "Underline", icon: Underline },
] as const;

const NO_RUNS: TextRun[] = [];
const EMPTY_RANGE = { from: 0, to: 0 };

export interface FootnoteFormHandle {
	/** Asks first if there are unsaved changes. */
	requestClose(): void;
}

export interface FootnoteFormProps {
	ref: Ref<FootnoteFormHandle>;
	controller: DocumentController;
	/** The position after the footnote, or where a new one goes. */
	position: number;
	/** It is `undefined` for a new footnote. */
	storedRuns: TextRun[] | undefined;
	onClose(): void;
}

export function FootnoteForm({
	ref,
	controller,
	position,
	storedRuns,
	onClose,
}: FootnoteFormProps): ReactNode {
	const showToast = useShowToast();
	const initialRuns = storedRuns ?? NO_RUNS;
	const [runs, setRuns] = useState(initialRuns);
	const [range, setRange] = useState(EMPTY_RANGE);
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const text = getRunsText(runs);
	const saving = useAction(async () => {
		await saveFootnote(controller, runs);
		onClose();
		if (!storedRuns) controller.sendCommand({ type: "focus" });
	}, "inline");
	const deletion = useAction(async () => {
		await deleteSelectedNode(controller, "footnote");
		onClose();
		showToast({
			message: "Footnote deleted",
			action: {
				label: "Undo",
				onPress: () => controller.sendCommand({ type: "runEdit", name: "undo" }),
			},
		});
	});

	function requestClose(): void {
		if (runs === initialRuns) onClose();
		else setIsConfirmingDiscard(true);
	}

	function changeText(newText: string): void {
		setRuns(updateRunsText(runs, newText));
		setRange(EMPTY_RANGE);
	}

	useImperativeHandle(ref, () => ({ requestClose }));
	useFormDraft({
		ownerId: controller.documentId,
		formName: `footnote/${position}`,
		getUnsavedValues: () => (runs === initialRuns ? undefined : { runs }),
		restoreValues: (values) => setRuns(values.runs),
	});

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
						onPress={() => setRuns(toggleRunsMark(runs, range, markName))}
					/>
				))}
				<Text variant="caption" color="textSecondary" style={styles.hint}>
					{text.trim() ? "Select words to format them." : "Write the footnote to save it."}
				</Text>
				{storedRuns && (
					<IconButton
						icon={Trash}
						label="Delete footnote"
						color="error"
						onPress={deletion.runAction}
					/>
				)}
			</View>
			{runs.some(({ marks }) => marks.length > 0) && <FootnotePreview runs={runs} />}
			{isConfirmingDiscard ? (
				<>
					<AlertText variant="callout" isCentered>
						Discard your changes to this footnote?
					</AlertText>
					<ButtonRow>
						<Button
							label="Keep editing"
							variant="secondary"
							onPress={() => setIsConfirmingDiscard(false)}
						/>
						<Button label="Discard" variant="destructive" onPress={onClose} />
					</ButtonRow>
				</>
			) : (
				<ButtonRow>
					<Button label="Cancel" variant="secondary" onPress={requestClose} />
					<Button
						label="Save"
						isDisabled={!text.trim()}
						isPending={saving.isPending}
						onPress={saving.runAction}
					/>
				</ButtonRow>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	tools: { flexDirection: "row", alignItems: "center", gap: 6 },
	hint: { flex: 1, marginStart: 4 },
});
