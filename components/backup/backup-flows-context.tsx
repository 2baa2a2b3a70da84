import { createContext, type PropsWithChildren, type ReactNode, useState } from "react";
import { useRequiredContext } from "@/contexts/required-context";
import { useSession } from "@/contexts/session-context";
import { BackupFlow } from "@/src/actions/backup-flow";
import { RestoreFlow } from "@/src/actions/backup-restore-flow";

interface BackupFlows {
	readonly backupFlow: BackupFlow;
	readonly restoreFlow: RestoreFlow;
}

const BackupFlowsContext = createContext<BackupFlows | undefined>(undefined);

export function BackupFlowsProvider({ children }: PropsWithChildren): ReactNode {
	const session = useSession();
	const [flows] = useState(() => ({
		backupFlow: new BackupFlow(session),
		restoreFlow: new RestoreFlow(session),
	}));
	return <BackupFlowsContext value={flows}>{children}</BackupFlowsContext>;
}

export function useBackupFlows(): BackupFlows {
	return useRequiredContext(BackupFlowsContext, "BackupFlowsContext");
}
