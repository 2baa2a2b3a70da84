import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { FallbackState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useRecord } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { updateProject } from "@/src/actions/projects";
import type { Project, RegisterId } from "@/src/stores/schemas/project";
import { ProjectPrivacySection } from "./project-privacy-section";
import { DeleteProjectSheet, RenameProjectSheet } from "./project-sheets";
import { RegisterPicker } from "./register-picker";

export function ProjectSettingsScreen({ projectId }: { projectId: string }): ReactNode {
	const { record: project, failure } = useRecord("projects", projectId);
	return (
		<Screen>
			<ScreenHeader title="Project settings" />
			{project ? (
				<ProjectSettings project={project} />
			) : (
				<FallbackState errorTitle="This project cannot be opened" failure={failure} />
			)}
		</Screen>
	);
}

function ProjectSettings({ project }: { project: Project }): ReactNode {
	const vault = useVault();
	const renameSheet = useSheet();
	const deleteSheet = useSheet();
	const registerUpdate = useAction((register: RegisterId) =>
		updateProject(vault, project.id, { register }),
	);
	return (
		<ScrollArea>
			<Section label="Name">
				<ListGroup>
					<ListRow
						title={project.name}
						trailing={<Icon icon={Pencil} size={18} color="textSecondary" />}
						onPress={renameSheet.openSheet}
					/>
				</ListGroup>
			</Section>
			<RegisterPicker register={project.register} onChange={registerUpdate.runAction} />
			<ProjectPrivacySection project={project} />
			<ListGroup>
				<ListRow
					title="Delete project"
					icon={Trash}
					isDestructive
					trailing={null}
					onPress={deleteSheet.openSheet}
				/>
			</ListGroup>
			<RenameProjectSheet
				project={project}
				isOpen={renameSheet.isOpen}
				onClose={renameSheet.closeSheet}
			/>
			<DeleteProjectSheet
				project={project}
				isOpen={deleteSheet.isOpen}
				onClose={deleteSheet.closeSheet}
				onDeleted={() => router.dismissTo("/")}
			/>
		</ScrollArea>
	);
}
