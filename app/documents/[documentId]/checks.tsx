import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { VerificationScreen } from "@/components/verification/verification-screen";

export default function VerificationRoute(): ReactNode {
	const { documentId } = useLocalSearchParams<{ documentId: string }>();
	return <VerificationScreen key={documentId} documentId={documentId} />;
}
