import { router, Stack } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { SourceRow } from "@/components/sources/source-row";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { ScreenHeader } from "@/components/ui/headers";
import { LoadBoundary } from "@/components/ui/load-boundary";
import { Screen, ScreenFooter } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { useRecords } from "@/hooks/use-records";
import { deleteWebSearch } from "@/src/actions/web-search";
import type { SearchRequest } from "@/src/stores/schemas/search";

interface SearchResultsProps {
	request: SearchRequest;
	onClose(): void;
}

/** Follows a search from Send to its results. Leaving does not stop it. */
export function SearchResults({ request, onClose }: SearchResultsProps): ReactNode {
	const vault = useVault();
	const isOnline = useObservable(vault.services.isOnline);
	const cancellation = useAction(() => deleteWebSearch(vault, request.id).then(onClose));
	return (
		<Screen>
			<Stack.Screen options={{ gestureEnabled: true }} />
			<ScreenHeader title="Web search" subtitle={request.query} />
			{request.state === "done" ? (
				<ResultList request={request} />
			) : (
				<QueuedState isOnline={isOnline} onCancel={cancellation.runAction} />
			)}
			<ScreenFooter hint={describeRequest(request, isOnline)}>
				<Button label="Done" onPress={router.back} />
			</ScreenFooter>
		</Screen>
	);
}

function describeRequest({ state, sourceIds }: SearchRequest, isOnline: boolean): string {
	if (state !== "done") return isOnline ? "Searching…" : "Not sent yet";
	if (sourceIds.length === 0) return "Nothing was added to Research";
	return `${formatCount(sourceIds.length, "cited note")} in Research`;
}

function QueuedState({ isOnline, onCancel }: { isOnline: boolean; onCancel(): void }): ReactNode {
	if (isOnline) return <LoadingState />;
	return (
		<EmptyState
			icon={WifiOff}
			tone="warning"
			title="Waiting for a connection"
			message="This search will be checked again and sent when you are back online. Its results will appear in Research."
		>
			<Button label="Cancel search" variant="secondary" onPress={onCancel} />
		</EmptyState>
	);
}

function ResultList({ request }: { request: SearchRequest }): ReactNode {
	const sources = useRecords("sources", request.projectId);
	const notes = request.sourceIds.flatMap(
		(sourceId) => sources.records.find(({ id }) => id === sourceId) ?? [],
	);
	return (
		<LoadBoundary list={sources} errorTitle="The results could not be loaded">
			{notes.length === 0 ? (
				<EmptyState icon={SearchX} title="No results" message="Try fewer or more general words." />
			) : (
				<VirtualList data={notes} renderItem={({ item }) => <SourceRow source={item} />} />
			)}
		</LoadBoundary>
	);
}
