import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { IconButton } from "@/components/ui/icon-button";
import { formatMatchPosition } from "@/components/ui/match-position";
import { SearchField } from "@/components/ui/search-field";
import { useBackButton } from "@/hooks/use-back-button";
import type { TextSearch } from "./use-text-search";

export function TextSearchBar({ search }: { search: TextSearch }): ReactNode {
	const { typedText = "", query, matchCount, activeIndex, setTypedText, moveToMatch } = search;
	const closeSearch = (): void => setTypedText(undefined);

	useBackButton(true, closeSearch);

	return (
		<View style={styles.bar}>
			<View style={styles.field}>
				<SearchField
					label="Find"
					icon={undefined}
					autoFocus
					value={typedText}
					onChangeText={setTypedText}
					trailing={
						<StatusText variant="caption" color="textSecondary" style={styles.count}>
							{matchCount === undefined
								? query && "Searching…"
								: formatMatchPosition(activeIndex + 1, matchCount)}
						</StatusText>
					}
				/>
			</View>
			<IconButton
				icon={ChevronUp}
				label="Previous match"
				isDisabled={!matchCount}
				onPress={() => moveToMatch(-1)}
			/>
			<IconButton
				icon={ChevronDown}
				label="Next match"
				isDisabled={!matchCount}
				onPress={() => moveToMatch(1)}
			/>
			<IconButton icon={X} label="Close search" onPress={closeSearch} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", marginRight: -8 },
	field: { flex: 1 },
	count: { paddingRight: 12 },
});
