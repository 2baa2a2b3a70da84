import { useEffect } from "react";
import { useSession } from "@/contexts/session-context";
import { useShowToast } from "@/contexts/toast-context";
import { useObservable } from "@/hooks/use-observable";
import { sharePendingExport } from "@/src/actions/export-sharing";
import { getErrorMessage } from "@/src/services/app-error";

/** After an unlock, opens the share sheet for an export that ended behind the lock screen. */
export function usePendingExport(): void {
	const session = useSession();
	const showToast = useShowToast();
	const state = useObservable(session.state);
	const pendingExport = useObservable(session.resources.pendingExport);

	useEffect(() => {
		if (state.status !== "unlocked" || !pendingExport) return;
		sharePendingExport(state.vault).catch((error) =>
			showToast({ message: getErrorMessage(error) }),
		);
	}, [state, pendingExport, showToast]);
}
