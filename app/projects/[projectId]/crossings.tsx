import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CrossingsScreen } from "@/components/crossings/crossings-screen";

export default function CrossingsRoute(): ReactNode {
	const { projectId } = useLocalSearchParams<{ projectId: string }>();
	return <CrossingsScreen key={projectId} projectId={projectId} />;
}
