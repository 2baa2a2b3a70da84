import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DICTATION_BUTTON_WIDTH, DictationInput } from "@/components/dictation/dictation-input";
import { Text } from "@/components/ui/text";
import type { TextInputProps } from "@/components/ui/text-input";
import { TEXT_STYLES, type TextVariant } from "@/theme/typography";

/** An unframed input that is as tall as its text. An invisible copy of the text sets the height. */
export function GrowingInput({
	variant = "body",
	style,
	...props
}: TextInputProps & { variant?: TextVariant }): ReactNode {
	return (
		<View style={styles.row}>
			<Text
				aria-hidden
				variant={variant}
				maxFontSizeMultiplier={props.maxFontSizeMultiplier}
				style={[style, styles.copy]}
			>
				{`${props.value}\u200b`}
			</Text>
			<DictationInput
				{...props}
				multiline
				scrollEnabled={false}
				style={[TEXT_STYLES[variant], StyleSheet.absoluteFill, styles.input, style]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	copy: { flex: 1, opacity: 0 },
	input: { right: DICTATION_BUTTON_WIDTH, textAlignVertical: "top" },
});
