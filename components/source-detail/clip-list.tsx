import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import ListX from "lucide-react-native/icons/list-x";
import Quote from "lucide-react-native/icons/quote";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useProjectDocuments } from "@/components/documents/use-project-documents";
import { Card } from "@/components/ui/card";
import { formatRelativeTime } from "@/components/ui/format";
import { LoadBoundary } from "@/components/ui/load-boundary";
import type { MenuItem } from "@/components/ui/menu-sheet";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState } from "@/components/ui/states";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePagedRecords } from "@/hooks/use-records";
import { deleteClip } from "@/src/actions/clips";
import { splitQuote } from "@/src/documents/quotation";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import type { Source } from "@/src/stores/schemas/source";
import type { RecordTypes } from "@/src/stores/tables";

type Clip = RecordTypes["clips"];

export function ClipList({
	source,
	onOpen,
}: {
	source: Source;
	onOpen(clip: Clip): void;
}): ReactNode {
	const clips = usePagedRecords("clips", source.id);
	const { records: documents } = useProjectDocuments(source.projectId);

	return (
		<VirtualList
			data={clips.records}
			onEndReached={clips.loadMore}
			contentContainerStyle={styles.list}
			ListHeaderComponent={<UnreadableBanner count={clips.unreadableCount} />}
			ListEmptyComponent={
				<LoadBoundary list={clips} errorTitle="The clips could not be loaded">
					<EmptyState
						icon={Quote}
						title="No clips yet"
						message="Choose a passage under Text and clip it to your draft. It is listed here with its citation."
					/>
				</LoadBoundary>
			}
			renderItem={({ item }) => (
				<ClipRow
					clip={item}
					document={documents.find(({ id }) => id === item.documentId)}
					onPress={() => onOpen(item)}
				/>
			)}
		/>
	);
}

interface ClipRowProps {
	clip: Clip;
	/** It is `undefined` if the document was deleted. */
	document: DocumentRecord | undefined;
	onPress(): void;
}

function ClipRow({ clip, document, onPress }: ClipRowProps): ReactNode {
	const vault = useVault();
	const showToast = useShowToast();
	const time = formatRelativeTime(clip.insertedAt, useCurrentTime());
	const removal = useAction(async () => {
		await deleteClip(vault, clip.id);
		showToast({ message: "Removed from this list. Your draft is unchanged." });
	});
	const removeItem: MenuItem = {
		label: "Remove",
		icon: ListX,
		isDestructive: true,
		onPress: removal.runAction,
	};
	const openItem: MenuItem = {
		label: "Open draft",
		icon: FileText,
		onPress: () => router.dismissTo(`/documents/${clip.documentId}`),
	};
	return (
		<SwipeRow
			title="Clip"
			actions={document ? [openItem, removeItem] : [removeItem]}
			onPress={onPress}
		>
			<Card>
				<Text variant="excerpt" numberOfLines={5}>
					“{splitQuote(clip.quote).join(" ")}”
				</Text>
				<Text variant="caption" color="textSecondary" numberOfLines={2}>
					{[clip.locator, document && `In “${document.title}”`, time].filter(Boolean).join(" · ")}
				</Text>
			</Card>
		</SwipeRow>
	);
}

const styles = StyleSheet.create({
	list: { paddingTop: 0 },
});
