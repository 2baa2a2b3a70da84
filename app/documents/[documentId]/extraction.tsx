import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ExtractionScreen } from "@/components/extraction/extraction-screen";

export default function ExtractionRoute(): ReactNode {
	const { documentId } = useLocalSearchParams<{ documentId: string }>();
	return <ExtractionScreen key={documentId} documentId={documentId} />;
}
