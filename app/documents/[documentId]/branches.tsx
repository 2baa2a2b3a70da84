import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BranchListScreen } from "@/components/branches/branch-list-screen";

export default function BranchListRoute(): ReactNode {
	const { documentId } = useLocalSearchParams<{ documentId: string }>();
	return <BranchListScreen key={documentId} documentId={documentId} />;
}
