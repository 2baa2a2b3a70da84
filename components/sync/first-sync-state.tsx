import FolderSync from "lucide-react-native/icons/folder-sync";
import type { ReactNode } from "react";
import { Spinner } from "@/components/ui/spinner";
import { EmptyState } from "@/components/ui/states";

export function FirstSyncState(): ReactNode {
	return (
		<EmptyState
			icon={FolderSync}
			tone="accent"
			title="Fetching your projects"
			message="They will appear here as they arrive from your sync folder."
		>
			<Spinner size={24} />
		</EmptyState>
	);
}
