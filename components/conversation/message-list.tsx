import { type ReactNode, useEffect, useRef } from "react";
import { type FlatList, StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { VirtualList } from "@/components/ui/scrolling";
import { Text } from "@/components/ui/text";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import type { Message, Question } from "@/src/stores/schemas/conversation";
import type { Project } from "@/src/stores/schemas/project";
import { AnswerMessage } from "./answer-message";

interface MessageListProps {
	project: Project;
	/** Newest first. */
	records: readonly Message[];
	unreadableCount: number;
	loadMore(): void;
}

/** The list is inverted, so that a growing answer and the keyboard keep its end in view. */
export function MessageList({
	project,
	records,
	unreadableCount,
	loadMore,
}: MessageListProps): ReactNode {
	const listRef = useRef<FlatList<Message>>(null);
	const latestId = records[0]?.id;

	useEffect(() => {
		if (latestId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
	}, [latestId]);

	return (
		<VirtualList
			ref={listRef}
			inverted
			data={records}
			renderItem={({ item }) =>
				item.role === "user" ? (
					<QuestionMessage question={item} />
				) : (
					<AnswerMessage project={project} answer={item} isLatest={item.id === latestId} />
				)
			}
			onEndReached={loadMore}
			automaticallyAdjustKeyboardInsets={false}
			ListFooterComponent={
				unreadableCount > 0 ? <UnreadableBanner count={unreadableCount} /> : null
			}
			contentContainerStyle={styles.list}
		/>
	);
}

function QuestionMessage({ question }: { question: Question }): ReactNode {
	return (
		<Card style={styles.question}>
			<Text selectable>{question.text}</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	list: { justifyContent: "flex-end", gap: 20 },
	question: {
		maxWidth: "86%",
		alignSelf: "flex-end",
		paddingVertical: 12,
		borderBottomRightRadius: 8,
	},
});
