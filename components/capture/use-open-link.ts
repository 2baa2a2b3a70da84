import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { showLinkReview } from "./link-navigation";

/** Returns a function that reviews `url`, then logs it and opens it in the browser. A refusal is shown. */
export function useOpenLink(): (projectId: string, url: string) => Promise<void> {
	const vault = useVault();
	return useAction((projectId: string, url: string) =>
		showLinkReview(vault, { projectId, purpose: "open", url }),
	).runAction;
}
