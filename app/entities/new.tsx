import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NewEntityScreen } from "@/components/entities/entity-screen";

export default function NewEntityRoute(): ReactNode {
	const { projectId, typeId } = useLocalSearchParams<{ projectId: string; typeId: string }>();
	return <NewEntityScreen projectId={projectId} typeId={typeId} />;
}
