import { useVault } from "@/contexts/vault-context";
import { useAbortableTask } from "@/hooks/use-abortable-task";
import { useObservable } from "@/hooks/use-observable";

/** Checks which hosts answer, and again after a visit to another app or a change of network. */
export function useHostProbe(isEnabled = true): { isProbing: boolean; restartProbe(): void } {
	const { nearby, services } = useVault();
	const isAppActive = useObservable(services.isAppActive);
	const isOnline = useObservable(services.isOnline);
	const key = isEnabled && isAppActive ? `${isOnline}` : undefined;
	const { isRunning, restartTask } = useAbortableTask(key, () => nearby.client.probeHosts());
	return { isProbing: isRunning, restartProbe: restartTask };
}
