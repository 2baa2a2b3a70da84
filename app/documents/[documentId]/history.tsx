import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HistoryScreen } from "@/components/history/history-screen";

export default function HistoryRoute(): ReactNode {
	const { documentId } = useLocalSearchParams<{ documentId: string }>();
	return <HistoryScreen key={documentId} documentId={documentId} />;
}
