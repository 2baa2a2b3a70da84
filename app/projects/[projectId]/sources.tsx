import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProjectSourcesScreen } from "@/components/sources/project-sources-screen";

export default function ProjectSourcesRoute(): ReactNode {
	const { projectId } = useLocalSearchParams<{ projectId: string }>();
	return <ProjectSourcesScreen projectId={projectId} />;
}
