import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ScreenHeader } from "@/components/ui/headers";
import { HighlightedSpans, type HighlightRange } from "@/components/ui/highlight";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { Screen } from "@/components/ui/screen";
import { VirtualList } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { ErrorState, LoadingState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useRecord } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import type { Source } from "@/src/stores/schemas/source";
import { CitationCard } from "./citation-card";
import { describeSource } from "./source-labels";
import { useSourceActions } from "./use-source-actions";

/** A range of one segment's text, in UTF-16 units. */
interface SourceMatch {
	readonly segmentIndex: number;
	readonly offset: number;
	readonly length: number;
}

export function SourceScreen({
	sourceId,
	match,
}: {
	sourceId: string;
	match?: SourceMatch;
}): ReactNode {
	const { record: source, failure } = useRecord("sources", sourceId);
	return (
		<Screen>
			<ScreenHeader
				title={source?.title ?? "Source"}
				subtitle={source && describeSource(source)}
				trailing={source && <SourceMenu source={source} />}
			/>
			{failure && <ErrorState title="This source cannot be opened" failure={failure} />}
			{!failure && !source && <LoadingState />}
			{source && <SourceContent source={source} match={match} />}
		</Screen>
	);
}

function SourceMenu({ source }: { source: Source }): ReactNode {
	const menu = useSheet();
	const { menuItems, sheets } = useSourceActions(source, router.back);
	return (
		<>
			<IconButton icon={Ellipsis} label="More" onPress={menu.openSheet} />
			<MenuSheet
				isOpen={menu.isOpen}
				onClose={menu.closeSheet}
				title={source.title}
				items={menuItems}
			/>
			{sheets}
		</>
	);
}

function SourceContent({ source, match }: { source: Source; match?: SourceMatch }): ReactNode {
	const { store } = useVault();
	const content = useAsyncValue(source.id, () => store.loadContent("sources", source.id));

	function getRanges(segmentIndex: number): HighlightRange[] {
		if (match?.segmentIndex !== segmentIndex) return [];
		return [{ start: match.offset, end: match.offset + match.length, tone: "info" }];
	}

	function renderEmptyState(): ReactElement {
		if (content.isLoading) return <LoadingState />;
		if (!content.failure) return <Section footnote="This source has a citation but no text." />;
		return (
			<ErrorState
				title="The text could not be loaded"
				failure={content.failure}
				onRetry={content.reloadValue}
			/>
		);
	}

	return (
		<VirtualList
			data={content.value?.segments}
			contentContainerStyle={styles.list}
			ListHeaderComponent={<CitationCard source={source} />}
			ListEmptyComponent={renderEmptyState()}
			renderItem={({ item, index }) => (
				<Section label={item.locator || "Text"}>
					<Text selectable variant="prose" style={styles.text}>
						<HighlightedSpans text={item.text} ranges={getRanges(index)} />
					</Text>
				</Section>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	list: { gap: 20 },
	text: { paddingHorizontal: 6 },
});
