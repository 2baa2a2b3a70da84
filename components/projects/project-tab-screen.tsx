import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Fragment, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { TabHeader } from "@/components/ui/headers";
import { ListGroup } from "@/components/ui/list-group";
import { RadioRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { EmptyState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useActiveProject } from "@/hooks/use-active-project";
import { useProjects } from "@/hooks/use-projects";
import { useSheet } from "@/hooks/use-sheet";
import { useIsNarrow } from "@/hooks/use-text-space";
import { updateSettings } from "@/src/actions/settings";
import type { Project } from "@/src/stores/schemas/project";
import { REGISTER_ICONS } from "./register-icons";

interface ProjectTabScreenProps {
	title: string;
	icon: LucideIcon;
	/** Explains the tab while the vault has no project. */
	noProjectMessage: string;
	renderContent(project: Project): ReactNode;
}

/** A tab that shows the active project, with the control that switches it. */
export function ProjectTabScreen({
	title,
	icon,
	noProjectMessage,
	renderContent,
}: ProjectTabScreenProps): ReactNode {
	const { project, isLoading } = useActiveProject();
	return (
		<Screen isTab>
			<TabHeader title={title} trailing={project && <ProjectSwitcher activeProject={project} />} />
			{isLoading && <LoadingState />}
			{!isLoading && project && <Fragment key={project.id}>{renderContent(project)}</Fragment>}
			{!isLoading && !project && (
				<EmptyState icon={icon} title="Start with a project" message={noProjectMessage}>
					<Button label="Go to Projects" onPress={() => router.navigate("/")} />
				</EmptyState>
			)}
		</Screen>
	);
}

function ProjectSwitcher({ activeProject }: { activeProject: Project }): ReactNode {
	const vault = useVault();
	const projects = useProjects();
	const isNarrow = useIsNarrow();
	const sheet = useSheet();
	const selection = useAction((activeProjectId: string) =>
		updateSettings(vault, { activeProjectId }).then(sheet.closeSheet),
	);
	return (
		<>
			<Chip
				label={activeProject.name}
				accessibilityLabel={`Switch project: ${activeProject.name}`}
				icon={isNarrow ? undefined : REGISTER_ICONS[activeProject.register]}
				trailingIcon={ChevronDown}
				onPress={sheet.openSheet}
			/>
			<Sheet isOpen={sheet.isOpen} onClose={sheet.closeSheet} title="Choose a project">
				<ListGroup>
					{projects.records.map(({ id, name, register }) => (
						<RadioRow
							key={id}
							title={name}
							icon={REGISTER_ICONS[register]}
							isSelected={id === activeProject.id}
							onPress={() => selection.runAction(id)}
						/>
					))}
				</ListGroup>
			</Sheet>
		</>
	);
}
