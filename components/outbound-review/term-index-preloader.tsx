import { useEffect } from "react";
import { useVault } from "@/contexts/vault-context";
import { useSettings } from "@/hooks/use-records";
import { loadTermIndex } from "@/src/screening/term-index-cache";

/** Lets the first screens load before every entity of the vault is decrypted. */
export const PRELOAD_DELAY_MS = 2_000;

/** Builds the active project's term index in the background, so that a review finds it cached. */
export function TermIndexPreloader(): null {
	const vault = useVault();
	const { activeProjectId } = useSettings();

	useEffect(() => {
		if (!activeProjectId) return;
		// A review loads the index again, and shows any failure.
		const preloadIndex = (): void =>
			void loadTermIndex(vault, activeProjectId).catch(() => undefined);
		return vault.services.clock.startTimer(preloadIndex, PRELOAD_DELAY_MS);
	}, [vault, activeProjectId]);

	return null;
}
