import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import { type ReactNode, useEffect, useState } from "react";
import { Chip, FilterBar } from "@/components/ui/chip";
import { ScreenHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useVault } from "@/contexts/vault-context";
import { useRecord } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { addPendingVersions } from "@/src/actions/versions";
import { HISTORY_FILTERS } from "./history-filters";
import { SnapshotSheet } from "./snapshot-sheet";
import { Timeline } from "./timeline";

export function HistoryScreen({ documentId }: { documentId: string }): ReactNode {
	const vault = useVault();
	const { record: document } = useRecord("documents", documentId);
	const [filter, setFilter] = useState(HISTORY_FILTERS[0]);
	const snapshotSheet = useSheet();

	// The editor stays mounted below this screen, so its latest typing has no Version yet.
	useEffect(() => void addPendingVersions(vault, documentId), [vault, documentId]);

	return (
		<Screen>
			<ScreenHeader
				title="History"
				subtitle={document?.title}
				trailing={
					<IconButton icon={BookmarkPlus} label="New snapshot" onPress={snapshotSheet.openSheet} />
				}
			/>
			<FilterBar label="Show">
				{HISTORY_FILTERS.map((option) => (
					<Chip
						key={option.label}
						label={option.label}
						isSelected={option === filter}
						onPress={() => setFilter(option)}
					/>
				))}
			</FilterBar>
			<Timeline documentId={documentId} filter={filter} onTakeSnapshot={snapshotSheet.openSheet} />
			<SnapshotSheet
				controller={{ documentId }}
				isOpen={snapshotSheet.isOpen}
				onClose={snapshotSheet.closeSheet}
			/>
		</Screen>
	);
}
