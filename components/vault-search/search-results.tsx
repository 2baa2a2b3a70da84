import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { formatCount } from "@/components/ui/format";
import { ProgressBar } from "@/components/ui/progress-bar";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, ErrorState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { SearchResultCard } from "./search-result-card";
import { useVaultSearch } from "./use-vault-search";

export function SearchResults({ query: typedQuery }: { query: string }): ReactNode {
	const { query, results, unreadableCount, fraction, isComplete, failure } =
		useVaultSearch(typedQuery);
	if (failure) return <ErrorState title="The search did not finish" failure={failure} />;
	return (
		<VirtualList
			data={results}
			keyExtractor={({ item }) => item.record.id}
			renderItem={({ item: result }) => <SearchResultCard result={result} query={query} />}
			keyboardDismissMode="on-drag"
			initialNumToRender={6}
			windowSize={5}
			ListHeaderComponent={
				<View style={styles.header}>
					<UnreadableBanner count={unreadableCount} />
					<View style={styles.status}>
						<StatusText variant="overline" color="textSecondary" style={styles.label}>
							{isComplete ? formatCount(results.length, "result") : "Searching"}
						</StatusText>
						{!isComplete && (
							<View style={styles.progress}>
								<ProgressBar label="Search progress" fraction={fraction} />
							</View>
						)}
					</View>
					{isComplete && results.length === 0 && (
						<EmptyState
							icon={SearchX}
							title="Nothing found"
							message="No project, document, source or entry has those words. Try fewer of them."
						/>
					)}
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: 10 },
	status: { flexDirection: "row", alignItems: "center", gap: 8 },
	label: { paddingHorizontal: 6 },
	progress: { flex: 1 },
});
