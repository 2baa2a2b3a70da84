import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SuggestionsScreen } from "@/components/entities/suggestions-screen";

export default function SuggestionsRoute(): ReactNode {
	const { projectId } = useLocalSearchParams<{ projectId: string }>();
	return <SuggestionsScreen key={projectId} projectId={projectId} />;
}
