import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LinkScreen } from "@/components/capture/link-screen";

export default function LinkRoute(): ReactNode {
	const { requestId } = useLocalSearchParams<{ requestId: string }>();
	return <LinkScreen key={requestId} requestId={requestId} />;
}
