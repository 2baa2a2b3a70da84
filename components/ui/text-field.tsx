import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { DictationInput } from "@/components/dictation/dictation-input";
import { useIsLargeText } from "@/hooks/use-text-space";
import { CONTROL_HEIGHT, GUTTER } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { AlertText } from "./announced-text";
import { Icon } from "./icon";
import { useSurfaceColor } from "./surface";
import { TextInput, type TextInputProps } from "./text-input";

export interface TextFieldProps extends TextInputProps {
	errorMessage?: string;
	icon?: LucideIcon;
	/** An `IconButton` at the end of the field. Beside one line of text, it replaces the microphone. */
	trailing?: ReactNode;
	/** On by default for editable words. Pass `false` outside the unlocked vault. */
	hasDictation?: boolean;
}

export function TextField({
	errorMessage,
	icon,
	trailing,
	hasDictation = true,
	onFocus,
	onBlur,
	style,
	...props
}: TextFieldProps): ReactNode {
	const styles = useStyles();
	const backgroundColor = useSurfaceColor();
	const isLargeText = useIsLargeText();
	const [isFocused, setIsFocused] = useState(false);
	const inputProps: TextInputProps = {
		...props,
		onFocus: (event) => {
			setIsFocused(true);
			onFocus?.(event);
		},
		onBlur: (event) => {
			setIsFocused(false);
			onBlur?.(event);
		},
		style: [styles.input, props.multiline && styles.multilineInput, style],
	};
	return (
		<View style={styles.field}>
			<View
				style={[
					styles.frame,
					{ backgroundColor },
					props.multiline && styles.multilineFrame,
					isFocused && styles.focused,
					errorMessage !== undefined && styles.invalid,
				]}
			>
				{icon && !isLargeText && <Icon icon={icon} color="textSecondary" />}
				{hasDictation && acceptsWords(props) ? (
					<DictationInput
						{...inputProps}
						isButtonHidden={Boolean(trailing && props.value) && !props.multiline}
					/>
				) : (
					<TextInput {...inputProps} />
				)}
				{trailing && <View style={styles.trailing}>{trailing}</View>}
			</View>
			<ErrorText message={errorMessage} />
		</View>
	);
}

/** A field with a special keyboard holds an address or a number. */
function acceptsWords(props: TextInputProps): boolean {
	const { editable = true, inputMode = "text", keyboardType, secureTextEntry } = props;
	const hasPlainKeyboard = ["text", "search"].includes(inputMode) && keyboardType === undefined;
	return editable && !secureTextEntry && hasPlainKeyboard;
}

/** Shows why a field or an action failed. It renders nothing without a message. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
	const styles = useStyles();
	if (!message) return null;
	return (
		<AlertText variant="caption" color="error" style={styles.error}>
			{message}
		</AlertText>
	);
}

const BORDER_WIDTH = 1.5;

const useStyles = createStylesHook((colors) => ({
	field: { gap: 8 },
	frame: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: GUTTER - BORDER_WIDTH,
		borderWidth: BORDER_WIDTH,
		borderColor: "transparent",
		borderRadius: CONTROL_HEIGHT / 2,
	},
	multilineFrame: { alignItems: "flex-start" },
	focused: { borderColor: colors.primary },
	invalid: { borderColor: colors.error },
	input: { flex: 1, minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH, paddingVertical: 6 },
	multilineInput: { minHeight: 2 * CONTROL_HEIGHT, paddingVertical: 12, textAlignVertical: "top" },
	trailing: { marginRight: -12 },
	error: { paddingHorizontal: 8 },
}));
