import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MergeScreen } from "@/components/branches/merge-screen";

export default function MergeRoute(): ReactNode {
	const { branchId } = useLocalSearchParams<{ branchId: string }>();
	return <MergeScreen key={branchId} branchId={branchId} />;
}
