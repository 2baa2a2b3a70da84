import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GroundingScreen } from "@/components/grounding/grounding-screen";

export default function GroundingRoute(): ReactNode {
	const { projectId, ownerId, target } = useLocalSearchParams<{
		projectId: string;
		ownerId: string;
		target: "local" | "remote";
	}>();
	return <GroundingScreen scope={{ projectId, ownerId, isRemote: target === "remote" }} />;
}
