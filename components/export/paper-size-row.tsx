import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { PAPER_SIZES, type PaperSize } from "@/src/documents/formats/page-layouts";

interface PaperSizeRowProps {
	paperSize: PaperSize;
	onChange(paperSize: PaperSize): void;
}

export function PaperSizeRow({ paperSize, onChange }: PaperSizeRowProps): ReactNode {
	return (
		<View role="radiogroup" aria-label="Paper size" style={styles.row}>
			<Text variant="rowTitle" style={styles.title}>
				Paper size
			</Text>
			<ChipGroup>
				{PAPER_SIZES.map((size) => (
					<Chip
						key={size}
						label={size}
						isSelected={size === paperSize}
						onPress={() => onChange(size)}
					/>
				))}
			</ChipGroup>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 8,
		paddingVertical: 6,
	},
	title: { flexGrow: 1 },
});
