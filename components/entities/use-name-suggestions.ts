import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { loadNameSuggestions, type NameSuggestions } from "@/src/actions/name-suggestions";

/** A job marks a document whose deletion is pending. */
const SOURCE_TABLES = ["documents", "jobs", "entities", "dismissedNames"] as const;

/** Follows a project's suggestions. It scans only while the screen is focused, never during typing. */
export function useNameSuggestions(
	projectId: string,
): ReturnType<typeof useAbortableTask<NameSuggestions>> {
	const vault = useVault();
	const isFocused = useIsFocused();
	const [changeCount, setChangeCount] = useState(0);

	useEffect(() => {
		if (!isFocused) return;
		const subscriptions = SOURCE_TABLES.map((table) =>
			vault.store.subscribeToTable(table, () => setChangeCount((count) => count + 1)),
		);
		return () => {
			for (const unsubscribe of subscriptions) unsubscribe();
		};
	}, [vault, isFocused]);

	return useAbortableTask(isFocused ? `${projectId}/${changeCount}` : undefined, (signal) =>
		loadNameSuggestions(vault, projectId, signal),
	);
}
