import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { capturePdfs } from "@/src/actions/capture-pdf";

export function usePdfCapture(projectId: string): ReturnType<typeof useAction<[]>> {
	const session = useSession();
	return useAction(() => capturePdfs(session, projectId));
}
