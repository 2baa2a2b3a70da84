import { router } from "expo-router";
import { useAction } from "@/hooks/use-action";
import { useImportFlow } from "./import-flow-context";

/** Returns a function that opens the picker, then the import screen with `projectId` selected. */
export function useImportFile(projectId?: string): () => Promise<void> {
	const flow = useImportFlow();
	return useAction(() =>
		flow.pickFile(() => router.push({ pathname: "/import", params: { projectId } })),
	).runAction;
}
