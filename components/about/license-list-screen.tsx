import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { CardSegment } from "@/components/ui/card-segment";
import { formatCount } from "@/components/ui/format";
import { ScreenHeader } from "@/components/ui/headers";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { SearchField } from "@/components/ui/search-field";
import { EmptyState } from "@/components/ui/states";
import licenses from "./generated/licenses.json";

export function LicenseListScreen(): ReactNode {
	const [query, setQuery] = useState("");
	const matches = licenses.filter(({ name }) => name.includes(query.trim().toLowerCase()));
	return (
		<Screen>
			<ScreenHeader
				title="Open-source licences"
				subtitle={formatCount(matches.length, "package")}
			/>
			<VirtualList
				data={matches}
				keyExtractor={({ id }) => id}
				renderItem={({ item, index }) => (
					<CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
						{index > 0 && <Divider />}
						<ListRow
							title={item.name}
							description={`${item.version} · ${item.license}`}
							onPress={() => router.push(`/settings/licenses/${item.id}`)}
						/>
					</CardSegment>
				)}
				ListHeaderComponent={
					<SearchField label="Search packages" value={query} onChangeText={setQuery} />
				}
				ListHeaderComponentStyle={styles.header}
				ListEmptyComponent={
					<EmptyState icon={SearchX} title="No package found" message="Try part of its name." />
				}
				contentContainerStyle={styles.content}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { gap: 0 },
	header: { paddingBottom: 12 },
});
