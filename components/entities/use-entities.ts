import { useEffect } from "react";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecords } from "@/hooks/use-records";
import { loadFirstEntityPage, saveFirstEntityPage } from "@/src/actions/entities-first-page";
import type { Project } from "@/src/stores/schemas/project";

/** Like `useRecords`, but `isLoading` ends as soon as the list's first page can be shown. */
export function useEntities({ id, register }: Project): ReturnType<typeof useRecords<"entities">> {
	const vault = useVault();
	const firstPage = useAsyncValue(id, () => loadFirstEntityPage(vault, id));
	const list = useRecords("entities", id);
	const { records, isLoading } = list;

	useEffect(() => {
		// If the write fails, the next list only takes longer to appear.
		if (!isLoading) saveFirstEntityPage(vault, records, register).catch(() => undefined);
	}, [vault, records, register, isLoading]);

	const hasFirstPage = !firstPage.isLoading && Boolean(firstPage.value?.length);
	return { ...list, isLoading: isLoading && !hasFirstPage };
}
