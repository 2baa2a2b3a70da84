import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CrossingScreen } from "@/components/crossings/crossing-screen";

export default function CrossingRoute(): ReactNode {
	const { crossingId } = useLocalSearchParams<{ crossingId: string }>();
	return <CrossingScreen key={crossingId} crossingId={crossingId} />;
}
