import { createContext, type PropsWithChildren, type ReactNode } from "react";
import { useObservable } from "@/hooks/use-observable";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { useRequiredContext } from "./required-context";
import { useSession } from "./session-context";

export const VaultContext = createContext<UnlockedVault | undefined>(undefined);

/**
 * Renders a screen and its sheets only while the vault is open. The navigators stay outside it, so
 * a lock drops every screen's state and keeps the route.
 */
export function VaultBoundary({ children }: PropsWithChildren): ReactNode {
	const state = useObservable(useSession().state);
	if (!("vault" in state)) return null;
	return <VaultContext value={state.vault}>{children}</VaultContext>;
}

export function useVault(): UnlockedVault {
	return useRequiredContext(VaultContext, "VaultContext");
}
