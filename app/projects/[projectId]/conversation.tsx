import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ConversationScreen } from "@/components/conversation/conversation-screen";

export default function ConversationRoute(): ReactNode {
	const { projectId } = useLocalSearchParams<{ projectId: string }>();
	return <ConversationScreen key={projectId} projectId={projectId} />;
}
