import { router } from "expo-router";
import GitBranch from "lucide-react-native/icons/git-branch";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { usePagedRecords, useRecord } from "@/hooks/use-records";
import { BranchCard } from "./branch-card";

export function BranchListScreen({ documentId }: { documentId: string }): ReactNode {
	const { record: document } = useRecord("documents", documentId);
	return (
		<Screen>
			<ScreenHeader title="Branches" subtitle={document?.title} />
			<BranchList documentId={documentId} />
		</Screen>
	);
}

function BranchList({ documentId }: { documentId: string }): ReactNode {
	const { records, unreadableCount, isLoading, failure, reloadRecords, loadMore } = usePagedRecords(
		"branches",
		documentId,
	);
	if (failure)
		return (
			<ErrorState title="Branches cannot be shown" failure={failure} onRetry={reloadRecords} />
		);
	if (records.length > 0 || unreadableCount > 0) {
		return (
			<VirtualList
				data={records}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <BranchCard branch={item} />}
				ListHeaderComponent={
					unreadableCount > 0 ? <UnreadableBanner count={unreadableCount} /> : null
				}
				onEndReached={loadMore}
			/>
		);
	}
	if (isLoading) return <LoadingState />;
	return (
		<EmptyState
			icon={GitBranch}
			tone="accent"
			title="No branches yet"
			message="Tap AI on your page. Each suggestion arrives here as a branch, for you to adopt or discard."
		>
			<Button label="Keep writing" onPress={router.back} />
		</EmptyState>
	);
}
