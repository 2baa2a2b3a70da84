import { createContext, type PropsWithChildren, type ReactNode, useState } from "react";
import { useRequiredContext } from "@/contexts/required-context";
import { useSession } from "@/contexts/session-context";
import { ImportFlow } from "@/src/actions/import-flow";

const ImportFlowContext = createContext<ImportFlow | undefined>(undefined);

export function ImportFlowProvider({ children }: PropsWithChildren): ReactNode {
	const session = useSession();
	const [flow] = useState(() => new ImportFlow(session));
	return <ImportFlowContext value={flow}>{children}</ImportFlowContext>;
}

export function useImportFlow(): ImportFlow {
	return useRequiredContext(ImportFlowContext, "ImportFlowContext");
}
