import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { ScreenHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";

const DEBOUNCE_DELAY_MS = 200;

interface SearchableHeaderProps {
	title: string;
	subtitle?: string;
	searchLabel: string;
	canSearch: boolean;
	/** Receives the trimmed query after a pause in typing, and "" when the field closes. */
	onQueryChange(query: string): void;
}

/** A screen header whose button opens a search field below it. */
export function SearchableHeader({
	searchLabel,
	canSearch,
	onQueryChange,
	...titles
}: SearchableHeaderProps): ReactNode {
	const [text, setText] = useState<string>();
	const reportQuery = useDebouncedCallback(onQueryChange, DEBOUNCE_DELAY_MS);
	const isOpen = text !== undefined;

	function changeText(nextText: string | undefined): void {
		setText(nextText);
		reportQuery(nextText?.trim() ?? "");
	}

	return (
		<>
			<ScreenHeader
				{...titles}
				trailing={
					canSearch && (
						<IconButton
							icon={isOpen ? X : Search}
							label={isOpen ? "Close search" : searchLabel}
							onPress={() => changeText(isOpen ? undefined : "")}
						/>
					)
				}
			/>
			{isOpen && (
				<View style={styles.field}>
					<SearchField label={searchLabel} autoFocus value={text} onChangeText={changeText} />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	field: {
		...CONTENT_COLUMN,
		paddingHorizontal: GUTTER,
		paddingTop: 12,
	},
});
