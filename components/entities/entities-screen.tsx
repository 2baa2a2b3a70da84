import BookUser from "lucide-react-native/icons/book-user";
import type { ReactNode } from "react";
import { ProjectTabScreen } from "@/components/projects/project-tab-screen";
import { EmptyState } from "@/components/ui/states";

const DESCRIPTION = "Each project lists its own people, places and structure.";

export function EntitiesScreen(): ReactNode {
	return (
		<ProjectTabScreen
			title="Knowledge"
			icon={BookUser}
			noProjectMessage={DESCRIPTION}
			renderContent={() => (
				<EmptyState icon={BookUser} title="Nothing listed yet" message={DESCRIPTION} />
			)}
		/>
	);
}
