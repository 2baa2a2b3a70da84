import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EntityScreen } from "@/components/entities/entity-screen";

export default function EntityRoute(): ReactNode {
	const { entityId } = useLocalSearchParams<{ entityId: string }>();
	return <EntityScreen key={entityId} entityId={entityId} />;
}
