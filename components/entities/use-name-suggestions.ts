import { useIsFocused } from "expo-router";
import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { useTableChangeCount } from "@/hooks/use-table-change-count";
import { loadNameSuggestions, type NameSuggestions } from "@/src/actions/name-suggestions";

/** A job marks a document whose deletion is pending. */
const SOURCE_TABLES = ["documents", "jobs", "entities", "dismissedNames"] as const;

/** Follows a project's suggestions. It scans only while the screen is focused, never during typing. */
export function useNameSuggestions(
	projectId: string,
): ReturnType<typeof useAbortableTask<NameSuggestions>> {
	const vault = useVault();
	const isFocused = useIsFocused();
	const changeCount = useTableChangeCount(SOURCE_TABLES, isFocused);

	return useAbortableTask(isFocused ? `${projectId}/${changeCount}` : undefined, (signal) =>
		loadNameSuggestions(vault, projectId, signal),
	);
}
