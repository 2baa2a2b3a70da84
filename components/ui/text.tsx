import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from "@/theme/typography";

interface TextProps extends NativeTextProps {
	variant?: TextVariant;
	color?: ColorName;
	isCentered?: boolean;
}

export function Text({
	variant = "body",
	color = "text",
	isCentered,
	style,
	...props
}: TextProps): ReactNode {
	const colors = useColors();
	const textAlign = isCentered ? "center" : undefined;
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
			{...props}
			style={[TEXT_STYLES[variant], { color: colors[color], textAlign }, style]}
		/>
	);
}
