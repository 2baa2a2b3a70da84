import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type ComponentType, type ReactNode, type Ref, useContext } from "react";
import {
	TextInput as NativeTextInput,
	type TextInputProps as NativeTextInputProps,
} from "react-native";
import { useSession } from "@/contexts/session-context";
import { ColorSchemeContext, createStylesHook, useColors } from "@/theme/theme";
import { FONTS } from "@/theme/typography";

export interface TextInputProps extends NativeTextInputProps {
	/** Read by screen readers, and the default placeholder. */
	label: string;
	ref?: Ref<NativeTextInput>;
}

type InputComponent = ComponentType<Omit<TextInputProps, "label">>;

/** The unframed input behind every field. Typing in it counts as activity for auto-lock. */
export function TextInput({ label, onChangeText, style, ...props }: TextInputProps): ReactNode {
	const session = useSession();
	const colors = useColors();
	const styles = useStyles();
	const isInSheet = useBottomSheetInternal(true) !== null;
	// A sheet moves above the keyboard only for its own input component.
	const Input = (isInSheet ? BottomSheetTextInput : NativeTextInput) as InputComponent;

	function changeText(text: string): void {
		session.recordActivity();
		onChangeText?.(text);
	}

	return (
		<Input
			aria-label={label}
			placeholder={label}
			placeholderTextColor={colors.textSecondary}
			cursorColor={colors.success}
			keyboardAppearance={useContext(ColorSchemeContext)}
			autoComplete="off"
			importantForAutofill="no"
			{...props}
			onChangeText={changeText}
			style={[styles.input, style]}
		/>
	);
}

const useStyles = createStylesHook((colors) => ({
	input: {
		minWidth: 0,
		padding: 0,
		fontFamily: FONTS.regular,
		fontSize: 16,
		color: colors.text,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}));
