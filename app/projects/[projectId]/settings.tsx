import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProjectSettingsScreen } from "@/components/projects/project-settings-screen";

export default function ProjectSettingsRoute(): ReactNode {
	const { projectId } = useLocalSearchParams<{ projectId: string }>();
	return <ProjectSettingsScreen projectId={projectId} />;
}
