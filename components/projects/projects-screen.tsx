import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { TabHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { Screen } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { useSession } from "@/contexts/session-context";
import { useVault } from "@/contexts/vault-context";
import { useRecords } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { renameProject } from "@/src/actions/projects";
import { type Project, projectSchema } from "@/src/stores/schemas/project";
import { ROOT_ID } from "@/src/stores/tables";

export function ProjectsScreen(): ReactNode {
	const session = useSession();
	const projects = useRecords("projects", ROOT_ID);
	return (
		<Screen isTab>
			<TabHeader
				title="Projects"
				trailing={
					<IconButton
						icon={Lock}
						label="Lock now"
						variant="secondary"
						color="textSecondary"
						onPress={() => session.lockVault()}
					/>
				}
			/>
			<VirtualList
				data={projects.records}
				renderItem={({ item }) => <ProjectRow project={item} />}
			/>
		</Screen>
	);
}

function ProjectRow({ project }: { project: Project }): ReactNode {
	const vault = useVault();
	const renameSheet = useSheet();
	return (
		<>
			<SwipeRow
				title={project.name}
				actions={[{ label: "Rename", icon: Pencil, onPress: renameSheet.openSheet }]}
				onPress={() => router.push(`/documents/${project.lastEditedDocumentId}`)}
			>
				<Card>
					<Text variant="rowTitle">{project.name}</Text>
				</Card>
			</SwipeRow>
			<PromptSheet
				isOpen={renameSheet.isOpen}
				onClose={renameSheet.closeSheet}
				title="Rename project"
				label="Project name"
				submitLabel="Rename"
				initialText={project.name}
				schema={projectSchema.shape.name}
				draftKey={{ ownerId: project.id, formName: "renameProject" }}
				onSubmit={(name) => renameProject(vault, project.id, name)}
			/>
		</>
	);
}
