import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BranchScreen } from "@/components/branches/branch-screen";

export default function BranchRoute(): ReactNode {
	const { branchId } = useLocalSearchParams<{ branchId: string }>();
	return <BranchScreen key={branchId} branchId={branchId} />;
}
