import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useTableChangeCount } from "@/hooks/use-table-change-count";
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
	const changeCount = useTableChangeCount(INPUT_TABLES);

	return useAsyncValue(`${scope.ownerId}/${scope.isRemote}/${changeCount}`, () =>
		loadSelection(store, scope),
	);
}
