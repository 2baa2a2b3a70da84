import { useEffect, useState } from "react";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import {
	type GroundingScope,
	loadSelection,
	type ResolvedSelection,
} from "@/src/ai/grounding/selection";
import type { TableName } from "@/src/stores/tables";

const INPUT_TABLES: TableName[] = [
	"groundingSelections",
	"sources",
	"entities",
	"projects",
	"settings",
];

/** Loads the selection of `scope`, and again whenever a record that decides it changes. */
export function useGroundingSelection(
	scope: GroundingScope,
): ReturnType<typeof useAsyncValue<ResolvedSelection>> {
	const { store } = useVault();
	const [changeCount, setChangeCount] = useState(0);

	useEffect(() => {
		const subscriptions = INPUT_TABLES.map((table) =>
			store.subscribeToTable(table, () => setChangeCount((count) => count + 1)),
		);
		return () => {
			for (const unsubscribe of subscriptions) unsubscribe();
		};
	}, [store]);

	return useAsyncValue(`${scope.ownerId}/${scope.isRemote}/${changeCount}`, () =>
		loadSelection(store, scope),
	);
}
