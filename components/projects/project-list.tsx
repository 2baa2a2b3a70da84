import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Settings2 from "lucide-react-native/icons/settings-2";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { VirtualList } from "@/components/ui/scrolling";
import { SwipeRow } from "@/components/ui/swipe-row";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useSheet } from "@/hooks/use-sheet";
import { sortProjectsByLastEdit } from "@/src/actions/projects";
import type { Project } from "@/src/stores/schemas/project";
import { ProjectCard } from "./project-card";
import { DeleteProjectSheet, RenameProjectSheet } from "./project-sheets";
import { useOpenProject } from "./use-open-project";
import { VaultReminders } from "./vault-reminders";

interface ProjectListProps {
	projects: Project[];
	unreadableCount: number;
}

export function ProjectList({ projects, unreadableCount }: ProjectListProps): ReactNode {
	const currentTime = useCurrentTime();
	return (
		<VirtualList
			data={sortProjectsByLastEdit(projects)}
			renderItem={({ item }) => <ProjectRow project={item} currentTime={currentTime} />}
			windowSize={7}
			ListHeaderComponent={
				<View style={styles.banners}>
					<VaultReminders projects={projects} />
					<UnreadableBanner count={unreadableCount} />
				</View>
			}
			contentContainerStyle={styles.content}
		/>
	);
}

function ProjectRow({
	project,
	currentTime,
}: {
	project: Project;
	currentTime: number;
}): ReactNode {
	const openProject = useOpenProject();
	const renameSheet = useSheet();
	const deleteSheet = useSheet();
	return (
		<>
			<SwipeRow
				title={project.name}
				actions={[
					{
						label: "Settings",
						icon: Settings2,
						onPress: () => router.push(`/projects/${project.id}/settings`),
					},
					{ label: "Rename", icon: Pencil, onPress: renameSheet.openSheet },
					{ label: "Delete", icon: Trash, isDestructive: true, onPress: deleteSheet.openSheet },
				]}
				onPress={() => openProject(project.id)}
			>
				<ProjectCard project={project} currentTime={currentTime} />
			</SwipeRow>
			<RenameProjectSheet
				project={project}
				isOpen={renameSheet.isOpen}
				onClose={renameSheet.closeSheet}
			/>
			<DeleteProjectSheet
				project={project}
				isOpen={deleteSheet.isOpen}
				onClose={deleteSheet.closeSheet}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingTop: 8 },
	banners: { gap: 8 },
});
