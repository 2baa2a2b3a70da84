import { router } from "expo-router";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { startWebSearch } from "@/src/actions/web-search";

/** Returns a function that opens the review for `text`, or shows why the project cannot search. */
export function useStartWebSearch(
	onStarted?: () => void,
): (projectId: string, text: string) => Promise<void> {
	const vault = useVault();
	return useAction(async (projectId: string, text: string) => {
		const requestId = await startWebSearch(vault, projectId, text);
		router.push(`/searches/${requestId}`);
		onStarted?.();
	}).runAction;
}
