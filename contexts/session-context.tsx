import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { JOB_HANDLERS } from "@/src/actions/job-handlers";
import { VaultSession } from "@/src/session/vault-session";
import { useRequiredContext } from "./required-context";
import { useServices } from "./services-context";

const SessionContext = createContext<VaultSession | undefined>(undefined);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
	const services = useServices();
	const [session] = useState(() => new VaultSession(services, JOB_HANDLERS));

	useEffect(() => {
		void session.startSession();
		// Android unmounts the app, and keeps its process, when the system destroys the activity.
		return () => {
			void session.resources.nearby.host.disableHost();
			void session.lockVault();
		};
	}, [session]);

	return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): VaultSession {
	return useRequiredContext(SessionContext, "SessionContext");
}
