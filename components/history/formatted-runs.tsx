import type { ReactNode } from "react";
import { Text as NativeText, View } from "react-native";
import { Text } from "@/components/ui/text";
import type { LayoutRun } from "@/src/documents/version-layout";
import { createStylesHook } from "@/theme/theme";
import { FONTS } from "@/theme/typography";

const NO_BREAK_SPACE = "\u00a0";

/** Inline content for a `Text`. */
export function FormattedRuns({ runs }: { runs: LayoutRun[] }): ReactNode {
	return runs.map((run, index) => <FormattedRun key={index} {...run} />);
}

function FormattedRun({ text, marks, reference }: LayoutRun): ReactNode {
	const styles = useStyles();
	if (reference === "citation") {
		const label = text.replace(/ (?=\d)/g, NO_BREAK_SPACE);
		return (
			<>
				{" "}
				<NativeText style={styles.citation}>{NO_BREAK_SPACE + label + NO_BREAK_SPACE}</NativeText>
			</>
		);
	}
	const style = [
		marks.map((mark) => styles[mark]),
		marks.includes("underline") && marks.includes("strike") && styles.underlineAndStrike,
	];
	if (!marks.includes("superscript") && !marks.includes("subscript"))
		return <NativeText style={style}>{text}</NativeText>;
	// Nested text cannot leave the baseline on iOS or Android, but text in an inline view can.
	return (
		<View>
			<Text variant="excerpt" color={reference ? "info" : "text"} style={style}>
				{text}
			</Text>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bold: { fontFamily: FONTS.serifSemibold },
	italic: { fontFamily: FONTS.serifItalic },
	underline: { textDecorationLine: "underline" },
	strike: { textDecorationLine: "line-through" },
	underlineAndStrike: { textDecorationLine: "underline line-through" },
	superscript: { fontSize: 12, lineHeight: 14, transform: [{ translateY: -5 }] },
	subscript: { fontSize: 12, lineHeight: 14, transform: [{ translateY: 5 }] },
	citation: {
		fontFamily: FONTS.semibold,
		fontSize: 12,
		color: colors.textSecondary,
		backgroundColor: colors.surface,
	},
}));
