import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ImportScreen } from "@/components/import/import-screen";

export default function ImportRoute(): ReactNode {
	const { projectId } = useLocalSearchParams<{ projectId?: string }>();
	return <ImportScreen initialProjectId={projectId} />;
}
