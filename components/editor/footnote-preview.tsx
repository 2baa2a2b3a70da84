import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { TextRun } from "@/src/documents/schema/footnote";
import { FONTS } from "@/theme/typography";

/** Shows the formatting that the plain text field cannot. */
export function FootnotePreview({ runs }: { runs: TextRun[] }): ReactNode {
	return (
		<Section label="Preview">
			<Card>
				<Text variant="excerpt">
					{runs.map(({ text, marks }, index) => (
						<Text key={index} variant="excerpt" style={marks.map((name) => markStyles[name])}>
							{text}
						</Text>
					))}
				</Text>
			</Card>
		</Section>
	);
}

const markStyles = StyleSheet.create({
	bold: { fontFamily: FONTS.serifSemibold },
	italic: { fontFamily: FONTS.serifItalic },
	underline: { textDecorationLine: "underline" },
	strike: { textDecorationLine: "line-through" },
	superscript: { fontSize: 11 },
	subscript: { fontSize: 11 },
});
