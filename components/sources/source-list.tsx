import Library from "lucide-react-native/icons/library";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { OfflineBanner } from "@/components/capture/offline-banner";
import { usePdfCapture } from "@/components/capture/use-pdf-capture";
import { ConversationLink } from "@/components/conversation/conversation-link";
import { useActiveRecording } from "@/components/recording/use-active-recording";
import { Button } from "@/components/ui/button";
import { LoadBoundary } from "@/components/ui/load-boundary";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState } from "@/components/ui/states";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { PendingSearches } from "@/components/web-search/pending-searches";
import { SearchPolicyBanner } from "@/components/web-search/search-policy-banner";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { usePagedRecords, useSettings } from "@/hooks/use-records";
import { isResearchKeptLocal } from "@/src/network/channel-policy";
import type { Project } from "@/src/stores/schemas/project";
import { SourceRow } from "./source-row";

export function SourceList({ project }: { project: Project }): ReactNode {
	const sources = usePagedRecords("sources", project.id);
	const recording = useActiveRecording();
	const savedSources = sources.records.filter(({ id }) => id !== recording?.sourceId);
	const isOnline = useObservable(useVault().services.isOnline);
	const canSearch = !isResearchKeptLocal(useSettings(), project);
	const pdfCapture = usePdfCapture(project.id);

	const emptyState = (
		<LoadBoundary list={sources} errorTitle="Research could not be loaded">
			<EmptyState
				icon={Library}
				title="No research yet"
				message={
					canSearch
						? "Add a link, a PDF, a note or a recording above, or search the web. Each source is read, summarised and encrypted on this device."
						: "Add a PDF, a note or a recording above. Each source is read, summarised and encrypted on this device."
				}
			>
				<Button
					label="Choose PDFs"
					variant="secondary"
					icon={Paperclip}
					isPending={pdfCapture.isPending}
					onPress={pdfCapture.runAction}
				/>
			</EmptyState>
		</LoadBoundary>
	);

	return (
		<VirtualList
			data={savedSources}
			renderItem={({ item }) => <SourceRow source={item} />}
			keyboardDismissMode="interactive"
			onEndReached={sources.loadMore}
			contentContainerStyle={styles.list}
			ListEmptyComponent={recording ? null : emptyState}
			ListHeaderComponent={
				<View style={styles.header}>
					{canSearch && !isOnline && <OfflineBanner projectId={project.id} />}
					<SearchPolicyBanner project={project} />
					<UnreadableBanner count={sources.unreadableCount} />
					{savedSources.length > 0 && <ConversationLink projectId={project.id} />}
					<PendingSearches projectId={project.id} />
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	list: { paddingTop: 0 },
	header: { gap: 10 },
});
