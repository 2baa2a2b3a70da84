import { Fragment, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { FONTS } from "@/theme/typography";
import type { SearchGuard } from "./use-search-guard";

const MAX_LISTED_WORD_COUNT = 4;

interface GuardNoticeProps {
	guard: SearchGuard;
	hasConsent: boolean;
	onContinue(): void;
	onPause(): void;
	onReplaceQuery(query: string): void;
}

export function GuardNotice({
	guard,
	hasConsent,
	onContinue,
	onPause,
	onReplaceQuery,
}: GuardNoticeProps): ReactNode {
	const [isGeneralising, setIsGeneralising] = useState(false);
	const { relatedQueryCount, queries, linkingWords, needsConsent, broaderQueries } = guard;
	return (
		<Notice
			tone="warning"
			title="Your searches are forming a pattern"
			message={
				<>
					{relatedQueryCount} of your last {queries.length} share <WordList words={linkingWords} />.
					Together they could reveal your subject.
					{!needsConsent && " This search shares no word with them."}
				</>
			}
		>
			<ChipGroup>
				{needsConsent && !hasConsent && <Chip label="Continue" onPress={onContinue} />}
				{needsConsent && (
					<Chip
						label="Generalise"
						isPrimary={isGeneralising}
						onPress={() => setIsGeneralising(!isGeneralising)}
					/>
				)}
				<Chip label="Pause" onPress={onPause} />
			</ChipGroup>
			{needsConsent && isGeneralising && (
				<View style={styles.suggestions}>
					<StatusText variant="caption">
						{broaderQueries.length > 0
							? "Search without the words that link them:"
							: "Every word here is part of the pattern. Reword it above to ask about the general principle."}
					</StatusText>
					<ListGroup>
						{broaderQueries.map((query) => (
							<ListRow
								key={query}
								title={query}
								value="Use"
								onPress={() => onReplaceQuery(query)}
							/>
						))}
					</ListGroup>
				</View>
			)}
		</Notice>
	);
}

function WordList({ words }: { words: readonly string[] }): ReactNode {
	return (
		<>
			{words.slice(0, MAX_LISTED_WORD_COUNT).map((word, index) => (
				<Fragment key={word}>
					{index > 0 && (index === words.length - 1 ? " or " : ", ")}
					<Text variant="caption" style={styles.word}>
						{word}
					</Text>
				</Fragment>
			))}
			{words.length > MAX_LISTED_WORD_COUNT && " or other words"}
		</>
	);
}

const styles = StyleSheet.create({
	suggestions: { gap: 8 },
	word: { fontFamily: FONTS.bold },
});
