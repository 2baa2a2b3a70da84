import { usePathname } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { TextInput, type TextInputProps } from "@/components/ui/text-input";
import { useActiveProjectId } from "@/hooks/use-active-project";
import { useSheet } from "@/hooks/use-sheet";
import {
	type FieldContent,
	type FieldSelection,
	insertIntoField,
	resolveFieldSelection,
} from "@/src/speech/dictation/insertion";
import { ROOT_ID } from "@/src/stores/tables";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { DictationSheet } from "./dictation-sheet";

/** The button extends into its parent's padding, so that its icon aligns with the content. */
const BUTTON_OVERHANG = 12;
export const DICTATION_BUTTON_WIDTH = MIN_TOUCH_SIZE - BUTTON_OVERHANG;

interface DictationInputProps extends TextInputProps {
	isButtonHidden?: boolean;
}

/** An input followed by its microphone button. It needs a row as its parent, and an open vault. */
export function DictationInput({
	isButtonHidden,
	onSelectionChange,
	...props
}: DictationInputProps): ReactNode {
	const { label, value = "", multiline = false, submitBehavior = "newline", onChangeText } = props;
	const projectId = useActiveProjectId();
	// The pathname changes when another screen covers this one, and the draft's key must not.
	const [pathname] = useState(usePathname());
	const selectionRef = useRef<FieldSelection>(undefined);
	/** The field as it was when the dictation began. */
	const targetRef = useRef<FieldContent>(undefined);
	const sheet = useSheet();

	function openSheet(): void {
		targetRef.current = selectionRef.current && { value, selection: selectionRef.current };
		sheet.openSheet();
		Keyboard.dismiss();
	}

	async function insertText(text: string): Promise<void> {
		const selection = resolveFieldSelection(value, targetRef.current);
		const isMultiline = multiline && submitBehavior === "newline";
		const content = insertIntoField({ value, selection }, text, isMultiline);
		selectionRef.current = content.selection;
		onChangeText?.(content.value);
	}

	return (
		<>
			<TextInput
				{...props}
				onSelectionChange={(event) => {
					selectionRef.current = event.nativeEvent.selection;
					onSelectionChange?.(event);
				}}
			/>
			{!isButtonHidden && (
				<View style={styles.button}>
					<IconButton
						icon={Mic}
						label={`Dictate: ${label}`}
						color="textSecondary"
						onPress={openSheet}
					/>
				</View>
			)}
			<DictationSheet
				isOpen={sheet.isOpen}
				onClose={sheet.closeSheet}
				draftKey={{ ownerId: projectId ?? ROOT_ID, formName: `dictation${pathname}/${label}` }}
				projectId={projectId}
				getTarget={() => targetRef.current}
				restoreTarget={(target) => {
					targetRef.current = target;
				}}
				onInsert={insertText}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	button: { marginRight: -BUTTON_OVERHANG },
});
