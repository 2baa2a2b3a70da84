import { useEffect, useState } from "react";
import { useVault } from "@/contexts/vault-context";
import type { TableName } from "@/src/stores/tables";

/** Counts the changes to `tables` while `isEnabled`. Pass a constant array. */
export function useTableChangeCount(tables: readonly TableName[], isEnabled = true): number {
	const { store } = useVault();
	const [changeCount, setChangeCount] = useState(0);

	useEffect(() => {
		if (!isEnabled) return;
		const subscriptions = tables.map((table) =>
			store.subscribeToTable(table, () => setChangeCount((count) => count + 1)),
		);
		return () => {
			for (const unsubscribe of subscriptions) unsubscribe();
		};
	}, [store, tables, isEnabled]);

	return changeCount;
}
