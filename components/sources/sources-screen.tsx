import Library from "lucide-react-native/icons/library";
import type { ReactNode } from "react";
import { ProjectTabScreen } from "@/components/projects/project-tab-screen";
import { EmptyState } from "@/components/ui/states";

const DESCRIPTION = "Each project keeps its own sources and notes, encrypted on this device.";

export function SourcesScreen(): ReactNode {
	return (
		<ProjectTabScreen
			title="Research"
			icon={Library}
			noProjectMessage={DESCRIPTION}
			renderContent={() => (
				<EmptyState icon={Library} title="No research yet" message={DESCRIPTION} />
			)}
		/>
	);
}
