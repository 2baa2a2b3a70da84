import type { ReactNode } from "react";
import { Text as NativeText, View } from "react-native";
import { DICTATION_BUTTON_WIDTH, DictationInput } from "@/components/dictation/dictation-input";
import type { ProtectedMatch } from "@/src/screening/outbound/protected-match";
import { DARK_COLORS } from "@/theme/colors";
import { GUTTER, RADII } from "@/theme/metrics";
import { createStylesHook, useColors } from "@/theme/theme";
import { FONTS } from "@/theme/typography";

/** Centres the dictation button on the first line of text. */
const BUTTON_OFFSET = 8;

export interface PayloadAppearance {
	/** Sets the text in smaller type. */
	isLongText?: boolean;
	placeholderRanges?: readonly { start: number; end: number }[];
}

interface PayloadFieldProps extends PayloadAppearance {
	text: string;
	/** They may come from an earlier `text`. Those that no longer fit are not drawn. */
	matches: readonly ProtectedMatch[];
	onChangeText(text: string): void;
}

/**
 * The highlights belong to an invisible copy of the text behind a plain input, so that restyling
 * never disturbs the caret or the keyboard's composition. The copy also gives the field its height.
 */
export function PayloadField({
	text,
	matches,
	isLongText,
	placeholderRanges = [],
	onChangeText,
}: PayloadFieldProps): ReactNode {
	const styles = useStyles();
	const colors = useColors();
	const textStyle = [styles.text, isLongText && styles.longText];
	const matchRanges = matches
		.filter((match) => text.startsWith(match.text, match.start))
		.map(({ start, end, certainty }) => ({ start, end, style: styles[certainty] }));
	const ranges = [
		...matchRanges,
		...placeholderRanges
			.filter(
				({ start, end }) => !matchRanges.some((match) => match.start < end && start < match.end),
			)
			.map((range) => ({ ...range, style: styles.placeholder })),
	].sort((left, right) => left.start - right.start);
	const matchColor = matches.some(({ certainty }) => certainty === "exact")
		? colors.error
		: colors.warning;
	return (
		<View style={[styles.frame, matches.length > 0 && { borderColor: matchColor }]}>
			<NativeText aria-hidden textBreakStrategy="simple" style={[textStyle, styles.copy]}>
				{ranges.flatMap((range, index) => [
					text.slice(ranges[index - 1]?.end ?? 0, range.start),
					<NativeText key={range.start} testID="highlighted-term" style={range.style}>
						{text.slice(range.start, range.end)}
					</NativeText>,
				])}
				{/* The space gives a final empty line its height. */}
				{`${text.slice(ranges.at(-1)?.end ?? 0)} `}
			</NativeText>
			<DictationInput
				label="Words to send"
				multiline
				scrollEnabled={false}
				textBreakStrategy="simple"
				autoCapitalize="none"
				autoCorrect={false}
				spellCheck={false}
				value={text}
				onChangeText={onChangeText}
				style={[textStyle, styles.input]}
			/>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	frame: {
		flexDirection: "row",
		alignItems: "flex-start",
		paddingTop: BUTTON_OFFSET,
		paddingRight: GUTTER,
		borderWidth: 1.5,
		borderColor: colors.outline,
		borderRadius: RADII.card,
		backgroundColor: colors.surface,
	},
	text: {
		// iOS gives a multiline input its own top padding unless `paddingTop` is set.
		paddingTop: GUTTER - BUTTON_OFFSET,
		padding: GUTTER,
		paddingRight: 0,
		fontFamily: FONTS.regular,
		fontSize: 19,
		lineHeight: 28,
		includeFontPadding: false,
	},
	longText: { fontSize: 15, lineHeight: 22 },
	copy: { flex: 1, minWidth: 0, minHeight: 92, color: "#ffffff00" },
	input: {
		position: "absolute",
		top: BUTTON_OFFSET,
		right: GUTTER + DICTATION_BUTTON_WIDTH,
		bottom: 0,
		left: 0,
		textAlignVertical: "top",
	},
	// The bright tones of the dark palette, made translucent, stand out in both schemes.
	exact: { backgroundColor: `${DARK_COLORS.error}70`, borderRadius: 5 },
	placeholder: { backgroundColor: `${DARK_COLORS.success}50`, borderRadius: 5 },
	probable: { backgroundColor: `${DARK_COLORS.warning}70`, borderRadius: 5 },
}));
