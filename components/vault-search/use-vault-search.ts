import { useIsFocused } from "expo-router";
import { startTransition, useEffect, useState } from "react";
import { useVault } from "@/contexts/vault-context";
import { type PassageCache, type SearchProgress, searchVault } from "@/src/actions/vault-search";
import { type Failure, toFailure } from "@/src/services/app-error";

interface SearchState extends SearchProgress {
	/** The query that `results` belong to. It changes at the first progress report of a new search. */
	readonly query: string;
	readonly isComplete: boolean;
	readonly failure?: Failure;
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
export function useVaultSearch(query: string): SearchState {
	const vault = useVault();
	const isFocused = useIsFocused();
	const [cache] = useState<PassageCache>(() => new WeakMap());
	const [state, setState] = useState(INITIAL_STATE);

	useEffect(() => {
		if (!isFocused) return;
		const abortController = new AbortController();
		const { signal } = abortController;

		function reportState(fields: Partial<SearchState>): void {
			if (!signal.aborted) startTransition(() => setState({ ...INITIAL_STATE, query, ...fields }));
		}

		searchVault(vault, query, { cache, signal, onProgress: reportState }).then(
			(progress) => reportState({ ...progress, isComplete: true }),
			(error) => reportState({ failure: toFailure(error) }),
		);
		return () => abortController.abort();
	}, [vault, query, cache, isFocused]);

	return state;
}
