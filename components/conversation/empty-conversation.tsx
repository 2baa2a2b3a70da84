import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openGroundingScreen } from "@/components/grounding/grounding-summary";
import { useGroundingSelection } from "@/components/grounding/use-grounding-selection";
import { openTab } from "@/components/navigation/tabs";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { VirtualList } from "@/components/ui/scrolling";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { Text } from "@/components/ui/text";
import { suggestQuestions } from "@/src/ai/conversation/suggested-questions";
import type { GroundingScope } from "@/src/ai/grounding/selection";

interface EmptyConversationProps {
	scope: GroundingScope;
	onAsk(question: string): void;
}

export function EmptyConversation({ scope, onAsk }: EmptyConversationProps): ReactNode {
	const { value: selection, failure, reloadValue } = useGroundingSelection(scope);
	if (failure)
		return (
			<ErrorState
				title="Your research could not be loaded"
				failure={failure}
				onRetry={reloadValue}
			/>
		);
	if (!selection) return <LoadingState />;

	const { sources, entities, sourceIds, entityIds } = selection;
	if (sources.length + entities.length === 0) {
		return (
			<EmptyState
				icon={MessageCircle}
				tone="accent"
				title="Nothing to ask about yet"
				message="Answers come from this project’s sources and entries. Add some in Research or Knowledge."
			>
				<Button label="Go to Research" onPress={() => openTab("/research")} />
			</EmptyState>
		);
	}
	if (sourceIds.length + entityIds.length === 0) {
		return (
			<EmptyState
				icon={MessageCircle}
				tone="accent"
				title="Choose what to ask about"
				message="The model reads only the sources and entries that you switch on."
			>
				<Button
					label="Choose sources"
					variant="secondary"
					onPress={() => openGroundingScreen(scope)}
				/>
			</EmptyState>
		);
	}
	return (
		<VirtualList
			data={suggestQuestions(selection)}
			keyExtractor={(question) => question}
			automaticallyAdjustKeyboardInsets={false}
			renderItem={({ item: question }) => (
				<Card onPress={() => onAsk(question)} style={styles.suggestion}>
					<Text variant="callout" numberOfLines={4} style={styles.question}>
						{question}
					</Text>
					<Icon icon={ArrowUpRight} size={18} color="textSecondary" />
				</Card>
			)}
			ListHeaderComponentStyle={styles.header}
			ListHeaderComponent={
				<View style={styles.introduction}>
					<IconTile icon={MessageCircle} tone="accent" size="large" />
					<Text role="heading" aria-level={2} variant="title" isCentered>
						Ask your research
					</Text>
					<Text variant="callout" color="textSecondary" isCentered>
						Answers cite the passages they come from, and every quotation is checked on this device.
					</Text>
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	header: { flexGrow: 1, justifyContent: "center" },
	introduction: { maxWidth: 340, alignSelf: "center", alignItems: "center", gap: 12, padding: 16 },
	suggestion: { flexDirection: "row", alignItems: "center" },
	question: { flex: 1 },
});
