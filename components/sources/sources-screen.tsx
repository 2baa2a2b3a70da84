import Library from "lucide-react-native/icons/library";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProjectTabScreen } from "@/components/projects/project-tab-screen";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { PendingSearches } from "@/components/web-search/pending-searches";
import { SearchBar } from "@/components/web-search/search-bar";
import { SearchPolicyBanner } from "@/components/web-search/search-policy-banner";
import { usePagedRecords, useSettings } from "@/hooks/use-records";
import { isResearchKeptLocal } from "@/src/network/channel-policy";
import type { Project } from "@/src/stores/schemas/project";
import { SourceRow } from "./source-row";

export function SourcesScreen(): ReactNode {
	return (
		<ProjectTabScreen
			title="Research"
			icon={Library}
			noProjectMessage="Each project keeps its own sources and notes, encrypted on this device."
			renderContent={(project) => <SourceList project={project} />}
		/>
	);
}

function SourceList({ project }: { project: Project }): ReactNode {
	const sources = usePagedRecords("sources", project.id);
	const canSearch = !isResearchKeptLocal(useSettings(), project);

	function renderEmptyState(): ReactElement {
		if (sources.isLoading) return <LoadingState />;
		if (sources.failure)
			return (
				<ErrorState
					title="Research could not be loaded"
					failure={sources.failure}
					onRetry={sources.reloadRecords}
				/>
			);
		return (
			<EmptyState
				icon={Library}
				title="No research yet"
				message={
					canSearch
						? "Search above, or select a phrase in your draft. You check every word before it leaves, and results are kept here as cited notes."
						: "When web search is on, its results are kept here as cited notes."
				}
			/>
		);
	}

	return (
		<VirtualList
			data={sources.records}
			renderItem={({ item }) => <SourceRow source={item} />}
			onEndReached={sources.loadMore}
			contentContainerStyle={styles.list}
			ListEmptyComponent={renderEmptyState()}
			ListHeaderComponent={
				<View style={styles.header}>
					{canSearch && <SearchBar projectId={project.id} />}
					<SearchPolicyBanner project={project} />
					<UnreadableBanner count={sources.unreadableCount} />
					<PendingSearches projectId={project.id} />
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	list: { paddingTop: 8 },
	header: { gap: 10 },
});
