import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipBar } from "@/components/ui/chip";
import { formatNumber } from "@/components/ui/format";
import { IconButton } from "@/components/ui/icon-button";
import { useRecords } from "@/hooks/use-records";
import type { Source } from "@/src/stores/schemas/source";
import { GUTTER } from "@/theme/metrics";

export type TabName = "text" | "clips" | "original";

interface SourceTabsProps {
	source: Source;
	tabName: TabName;
	onSelect(name: TabName): void;
	/** It is `undefined` while there is no text to search. */
	onSearch?(): void;
}

export function SourceTabs({ source, tabName, onSelect, onSearch }: SourceTabsProps): ReactNode {
	const clipCount = useRecords("clips", source.id).records.length;
	const tabs: { name: TabName; label: string }[] = [
		{ name: "text", label: "Text" },
		{ name: "clips", label: clipCount > 0 ? `Clips · ${formatNumber(clipCount)}` : "Clips" },
		{ name: "original", label: source.origin ? "Original" : "Details" },
	];
	return (
		<View style={styles.bar}>
			<View role="radiogroup" aria-label="Show" style={styles.tabs}>
				<ChipBar>
					{tabs.map(({ name, label }) => (
						<Chip
							key={name}
							label={label}
							isSelected={name === tabName}
							onPress={() => onSelect(name)}
						/>
					))}
				</ChipBar>
			</View>
			{onSearch && (
				<IconButton
					icon={Search}
					label="Search this source"
					color="textSecondary"
					onPress={onSearch}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", marginRight: -8 },
	tabs: { flex: 1, marginLeft: -GUTTER },
});
