import ArrowRight from "lucide-react-native/icons/arrow-right";
import Globe from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { useFormDraft } from "@/hooks/use-form-draft";
import { useStartWebSearch } from "./use-start-web-search";

/** Opens the review for a typed query. Nothing is sent from here. */
export function SearchBar({ projectId }: { projectId: string }): ReactNode {
	const [text, setText] = useState("");
	const startWebSearch = useStartWebSearch(() => setText(""));
	const reviewSearch = (): Promise<void> => startWebSearch(projectId, text);

	useFormDraft({
		ownerId: projectId,
		formName: "searchBar",
		getUnsavedValues: () => (text === "" ? undefined : { text }),
		restoreValues: (values) => setText(values.text),
	});

	return (
		<View style={styles.bar}>
			<View style={styles.field}>
				<SearchField
					label="Search the web"
					icon={Globe}
					value={text}
					onChangeText={setText}
					onSubmitEditing={reviewSearch}
				/>
			</View>
			<IconButton
				icon={ArrowRight}
				label="Review search"
				variant="primary"
				onPress={reviewSearch}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", gap: 8 },
	field: { flex: 1 },
});
