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

/**
 * Like `VaultBoundary`, but mounts its children when an unlock attempt starts, so that a slow view can
 * load meanwhile. `VaultContext` is `undefined` until the attempt succeeds.
 */
export function UnlockBoundary({ children }: PropsWithChildren): ReactNode {
	const session = useSession();
	const state = useObservable(session.state);
	const isUnlocking = useObservable(session.isUnlocking);
	const completedLockCount = useObservable(session.completedLockCount);
	const vault = "vault" in state ? state.vault : undefined;
	if (!vault && !isUnlocking) return null;
	// An attempt can start before the lock has completed. `key` still drops the children's state.
	return (
		<VaultContext key={completedLockCount} value={vault}>
			{children}
		</VaultContext>
	);
}

export function useVault(): UnlockedVault {
	return useRequiredContext(VaultContext, "VaultContext");
}
