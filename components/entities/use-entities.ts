import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecords } from "@/hooks/use-records";
import { loadFirstEntityPage } from "@/src/actions/entities-first-page";
import type { Project } from "@/src/stores/schemas/project";

/** Like `useRecords`, but `isLoading` ends as soon as the list's first page can be shown. */
export function useEntities(project: Project): ReturnType<typeof useRecords<"entities">> {
	const vault = useVault();
	const firstPage = useAsyncValue(project.id, () => loadFirstEntityPage(vault, project));
	const list = useRecords("entities", project.id);
	const hasFirstPage = !firstPage.isLoading && Boolean(firstPage.value?.length);
	return { ...list, isLoading: list.isLoading && !hasFirstPage };
}
