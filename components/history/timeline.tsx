import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useHasSyncedCopy } from "@/components/sync/use-sync-status";
import { Button } from "@/components/ui/button";
import { groupByDay } from "@/components/ui/day-groups";
import { VirtualList } from "@/components/ui/scrolling";
import { SectionLabel } from "@/components/ui/section";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useVault } from "@/contexts/vault-context";
import { usePagedRecords, useRecord, useRecords } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { isCurrentVersion, sortVersionsByTime } from "@/src/actions/versions";
import type { Version } from "@/src/stores/schemas/version";
import type { HistoryFilter } from "./history-filters";
import { RestoreSheet } from "./restore-sheet";
import { TimelineRow } from "./timeline-row";
import { VERSION_KINDS } from "./version-kinds";

/** Pages load until this many rows beyond those already seen match the filter. */
const LOOKAHEAD_ROW_COUNT = 12;

interface TimelineProps {
	documentId: string;
	filter: HistoryFilter;
	onTakeSnapshot(): void;
}

export function Timeline({ documentId, filter, onTakeSnapshot }: TimelineProps): ReactNode {
	const { clock } = useVault().services;
	const { record: document } = useRecord("documents", documentId);
	const { records, unreadableCount, isLoading, failure, hasMore, loadMore, reloadRecords } =
		usePagedRecords("versions", documentId);
	const conflicts = useRecords("conflicts", documentId).records;
	const [seenRowCounts, setSeenRowCounts] = useState<Record<string, number>>({});
	const restoreSheet = useSheet<Version>();
	// Pages follow each device's own order of insertion, so any page can hold a synced device's newest.
	const needsAllPages = useHasSyncedCopy();
	const versions = sortVersionsByTime(records.filter(({ kind }) => filter.kinds.includes(kind)));
	const minRowCount = (seenRowCounts[filter.label] ?? 0) + LOOKAHEAD_ROW_COUNT;
	const needsMoreRows = hasMore && (needsAllPages || versions.length < minRowCount);

	useEffect(() => {
		if (needsMoreRows && !isLoading && !failure) loadMore();
	}, [needsMoreRows, isLoading, failure, loadMore]);

	function renderStatus(): ReactNode {
		if (failure)
			return (
				<ErrorState title="History cannot be loaded" failure={failure} onRetry={reloadRecords} />
			);
		if (isLoading || needsMoreRows) return <LoadingState />;
		if (versions.length > 0) return null;
		const [kind] = filter.kinds;
		return (
			<EmptyState
				icon={VERSION_KINDS[kind].icon}
				title={filter.emptyTitle}
				message={filter.emptyMessage}
			>
				{kind === "snapshot" && <Button label="Take a snapshot" onPress={onTakeSnapshot} />}
			</EmptyState>
		);
	}

	return (
		<>
			<VirtualList
				key={filter.label}
				data={groupByDay(versions, ({ createdAt }) => createdAt, clock.getTime())}
				keyExtractor={({ item }) => item.id}
				renderItem={({ item: { item: version, dayLabel } }) => (
					<View style={styles.row}>
						{dayLabel !== undefined && <SectionLabel label={dayLabel} />}
						<TimelineRow
							version={version}
							isCurrent={isCurrentVersion(document, version.id)}
							hasConflict={conflicts.some(({ versionId }) => versionId === version.id)}
							onRestore={() => restoreSheet.openSheet(version)}
						/>
					</View>
				)}
				onEndReached={() => setSeenRowCounts({ ...seenRowCounts, [filter.label]: versions.length })}
				ListHeaderComponent={<UnreadableBanner count={unreadableCount} />}
				ListFooterComponent={<View style={styles.status}>{renderStatus()}</View>}
				ListFooterComponentStyle={styles.status}
				contentContainerStyle={styles.content}
			/>
			{restoreSheet.value && (
				<RestoreSheet
					version={restoreSheet.value}
					isOpen={restoreSheet.isOpen}
					onClose={restoreSheet.closeSheet}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingTop: 2 },
	row: { gap: 10 },
	status: { flexGrow: 1 },
});
