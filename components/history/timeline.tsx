import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { groupByDay } from "@/components/ui/day-groups";
import { VirtualList } from "@/components/ui/scrolling";
import { SectionLabel } from "@/components/ui/section";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useVault } from "@/contexts/vault-context";
import { useRecord, useRecords } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { isCurrentVersion } from "@/src/actions/versions";
import type { Version } from "@/src/stores/schemas/version";
import type { HistoryFilter } from "./history-filters";
import { RestoreSheet } from "./restore-sheet";
import { TimelineRow } from "./timeline-row";
import { useHistory } from "./use-history";
import { VERSION_KINDS } from "./version-kinds";

interface TimelineProps {
	documentId: string;
	filter: HistoryFilter;
	onTakeSnapshot(): void;
}

export function Timeline({ documentId, filter, onTakeSnapshot }: TimelineProps): ReactNode {
	const { clock } = useVault().services;
	const { record: document } = useRecord("documents", documentId);
	const { records, unreadableCount, isLoading, failure, loadMore, reloadRecords } = useHistory(
		documentId,
		filter,
	);
	const conflicts = useRecords("conflicts", documentId).records;
	const restoreSheet = useSheet<Version>();

	function renderStatus(): ReactNode {
		if (failure)
			return (
				<ErrorState title="History cannot be loaded" failure={failure} onRetry={reloadRecords} />
			);
		if (isLoading) return <LoadingState />;
		if (records.length > 0) return null;
		const [kind] = filter.kinds;
		return (
			<EmptyState
				icon={VERSION_KINDS[kind].icon}
				tone={VERSION_KINDS[kind].tone}
				title={unreadableCount > 0 ? "No readable versions" : filter.emptyTitle}
				message={filter.emptyMessage}
			>
				{kind === "snapshot" ? (
					<Button label="Take a snapshot" onPress={onTakeSnapshot} />
				) : (
					<Button label="Keep writing" onPress={router.back} />
				)}
			</EmptyState>
		);
	}

	return (
		<>
			<VirtualList
				key={filter.label}
				data={groupByDay(records, ({ createdAt }) => createdAt, clock.getTime())}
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
				onEndReached={loadMore}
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
	content: { paddingTop: 6 },
	row: { gap: 10 },
	status: { flexGrow: 1 },
});
