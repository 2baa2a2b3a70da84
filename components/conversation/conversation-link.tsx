import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/banner";

export function ConversationLink({ projectId }: { projectId: string }): ReactNode {
	return (
		<Banner
			tone="accent"
			icon={MessageCircle}
			message="Get cited answers from your sources."
			action={{ label: "Ask", onPress: () => router.push(`/projects/${projectId}/conversation`) }}
		/>
	);
}
