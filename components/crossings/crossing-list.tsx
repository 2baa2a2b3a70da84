import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipBar } from "@/components/ui/chip";
import { groupByDay } from "@/components/ui/day-groups";
import { VirtualList } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { useCurrentTime } from "@/hooks/use-current-time";
import {
	type CrossingMatch,
	type CrossingSearchProgress,
	countCrossings,
	searchCrossings,
} from "@/src/actions/crossings";
import { GUTTER } from "@/theme/metrics";
import { CrossingCard } from "./crossing-card";
import { type CrossingFilter, FILTERS, matchesFilter } from "./crossing-labels";
import { CrossingTotals } from "./crossing-totals";
import type { CrossingLog } from "./use-crossing-log";

const NO_PROGRESS: CrossingSearchProgress = { matches: [], unreadableCount: 0 };

export function CrossingList({ log, query }: { log: CrossingLog; query: string }): ReactNode {
	const vault = useVault();
	const currentTime = useCurrentTime();
	const [filter, setFilter] = useState<CrossingFilter>("all");
	const isSearching = query !== "";
	const search = useAbortableTask<CrossingSearchProgress>(
		isSearching ? `${log.crossings.length}/${query}` : undefined,
		(signal, onProgress) => {
			onProgress(NO_PROGRESS);
			return searchCrossings(vault, log.crossings, query, { signal, onProgress });
		},
	);
	const progress = (isSearching && search.value) || NO_PROGRESS;
	const matches: readonly CrossingMatch[] = isSearching
		? progress.matches
		: log.crossings.map((crossing) => ({ crossing }));
	const shownMatches = matches.filter(({ crossing }) => matchesFilter(crossing, filter));

	function renderStatus(): ReactNode {
		if (search.failure) {
			return (
				<ErrorState
					title="The search failed"
					failure={search.failure}
					onRetry={search.restartTask}
				/>
			);
		}
		if (search.isRunning || !log.isComplete) return <LoadingState />;
		if (shownMatches.length > 0) return null;
		const message = isSearching ? "Try other words or another filter." : "Try another filter.";
		return <EmptyState icon={SearchX} title="No matches" message={message} />;
	}

	return (
		<VirtualList
			data={groupByDay(shownMatches, ({ crossing }) => crossing.at, currentTime)}
			keyExtractor={({ item }) => item.crossing.id}
			renderItem={({ item: { item, dayLabel } }) => (
				<Section label={dayLabel}>
					<CrossingCard {...item} />
				</Section>
			)}
			onEndReached={log.loadMore}
			windowSize={7}
			keyboardDismissMode="on-drag"
			ListHeaderComponent={
				<View style={styles.header}>
					{!isSearching && (
						<CrossingTotals totals={log.isComplete ? countCrossings(log.crossings) : undefined} />
					)}
					<View role="radiogroup" aria-label="Filter" style={styles.filters}>
						<ChipBar>
							{FILTERS.map(({ id, label }) => (
								<Chip
									key={id}
									label={label}
									isSelected={id === filter}
									onPress={() => setFilter(id)}
								/>
							))}
						</ChipBar>
					</View>
					<UnreadableBanner count={log.unreadableCount + progress.unreadableCount} />
				</View>
			}
			ListFooterComponent={<View>{renderStatus()}</View>}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: 10 },
	filters: { marginHorizontal: -GUTTER },
});
