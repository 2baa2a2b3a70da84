import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, ErrorState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { SearchResultCard } from "./search-result-card";
import { SearchStatus } from "./search-status";
import { useVaultSearch } from "./use-vault-search";

export function SearchResults({ query: typedQuery }: { query: string }): ReactNode {
	const { query, results, unreadableCount, fraction, isComplete, failure, restartSearch } =
		useVaultSearch(typedQuery);
	if (failure)
		return (
			<ErrorState title="The search did not finish" failure={failure} onRetry={restartSearch} />
		);
	return (
		<>
			<SearchStatus resultCount={results.length} fraction={fraction} isComplete={isComplete} />
			<VirtualList
				data={results}
				keyExtractor={({ item }) => item.record.id}
				renderItem={({ item: result }) => <SearchResultCard result={result} query={query} />}
				keyboardDismissMode="on-drag"
				initialNumToRender={6}
				windowSize={5}
				ListHeaderComponent={
					unreadableCount > 0 ? <UnreadableBanner count={unreadableCount} /> : null
				}
				ListEmptyComponent={
					isComplete ? (
						// The wrapper keeps it at the top, clear of the keyboard.
						<View>
							<EmptyState
								icon={SearchX}
								title="Nothing found"
								message="No project, document, source or entry has those words. Try fewer of them."
							/>
						</View>
					) : null
				}
				contentContainerStyle={styles.content}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingTop: 0 },
});
