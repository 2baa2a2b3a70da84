import { useIsFocused } from "expo-router";
import { useDeferredValue, useRef, useState } from "react";
import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { type PassageCache, type SearchProgress, searchVault } from "@/src/actions/vault-search";
import type { Failure } from "@/src/services/app-error";

interface SearchState extends SearchProgress {
	/** The query that `results` belong to. It changes at the first progress report of a new search. */
	readonly query: string;
	readonly isComplete: boolean;
}

interface VaultSearch extends SearchState {
	readonly failure: Failure | undefined;
	restartSearch(): void;
}

const INITIAL_STATE: SearchState = {
	query: "",
	results: [],
	unreadableCount: 0,
	fraction: 0,
	isComplete: false,
};

/**
 * Searches whenever `query` changes or the user returns to the screen. The decrypted text is in the
 * component's state, which a lock unmounts.
 */
export function useVaultSearch(query: string): VaultSearch {
	const vault = useVault();
	const isFocused = useIsFocused();
	const [cache] = useState<PassageCache>(() => new WeakMap());
	const completedQueryRef = useRef<string>(undefined);

	const { value, failure, restartTask } = useAbortableTask<SearchState>(
		isFocused ? query : undefined,
		async (signal, reportState) => {
			function onProgress(progress: SearchProgress): void {
				// Partial results would shorten the complete list, and so lose its scroll position.
				if (completedQueryRef.current === query) return;
				completedQueryRef.current = undefined;
				reportState({ ...progress, query, isComplete: false });
			}

			const progress = await searchVault(vault, query, { cache, signal, onProgress });
			completedQueryRef.current = query;
			return { ...progress, query, isComplete: true };
		},
	);
	const state = useDeferredValue(value ?? INITIAL_STATE);
	return { ...state, failure, restartSearch: restartTask };
}
