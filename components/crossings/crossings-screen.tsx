import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useHasSyncedCopy } from "@/components/sync/use-sync-status";
import { Screen } from "@/components/ui/screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { useRecord } from "@/hooks/use-records";
import { CrossingList } from "./crossing-list";
import { SearchableHeader } from "./searchable-header";
import { useCrossingLog } from "./use-crossing-log";

const EMPTY_MESSAGE =
	"If this project ever sends anything, the exact words will be listed here, with whatever came back.";

export function CrossingsScreen({ projectId }: { projectId: string }): ReactNode {
	const project = useRecord("projects", projectId);
	const log = useCrossingLog(projectId);
	const hasSyncedCopy = useHasSyncedCopy();
	const [query, setQuery] = useState("");
	const failure = project.failure ?? log.failure;
	// An unreadable Crossing may be one that left, so it rules out the empty state.
	const hasCrossings = log.crossings.length + log.unreadableCount > 0;

	function renderContent(): ReactNode {
		if (failure) {
			return (
				<ErrorState
					title="The log cannot be shown"
					failure={failure}
					onRetry={log.failure && log.reloadLog}
				/>
			);
		}
		if (hasCrossings) return <CrossingList log={log} query={query} />;
		if (!log.isComplete) return <LoadingState />;
		return (
			<EmptyState
				icon={ShieldCheck}
				tone="success"
				title={
					hasSyncedCopy ? "Nothing readable has left this device" : "Nothing has left this device"
				}
				message={
					hasSyncedCopy ? `Sync copies only encrypted files. ${EMPTY_MESSAGE}` : EMPTY_MESSAGE
				}
			/>
		);
	}

	return (
		<Screen>
			<SearchableHeader
				title="Data flow"
				subtitle={project.record?.name}
				searchLabel="Search the log"
				canSearch={hasCrossings}
				onQueryChange={setQuery}
			/>
			{renderContent()}
		</Screen>
	);
}
