import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RouteBadge } from "@/components/branches/route-badge";
import { useSourceRecovery } from "@/components/capture/use-source-recovery";
import { SpeechFailureNotice } from "@/components/dictation/speech-failure-notice";
import { SourceRowBody, SourceStateBadge } from "@/components/sources/source-row-status";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSheet } from "@/hooks/use-sheet";
import { useIsLargeText } from "@/hooks/use-text-space";
import { getRecordingDurationMs } from "@/src/actions/recordings";
import { type ErrorCode, getFailureMessage } from "@/src/services/app-error";
import type { Source } from "@/src/stores/schemas/source";

/** In a shorter window, a preview of several lines would leave too little room for the text. */
const MIN_HEIGHT_FOR_PREVIEW = 640;
const PLAYBACK_BAR_HEIGHT = 74;

const LANGUAGE_ERROR_CODES: ErrorCode[] = [
	"speechLanguageNotInstalled",
	"speechLanguageUnsupported",
];

const SUMMARY_METHODS = {
	model: {
		title: "Summary",
		explanation:
			"Written by the model on this device. It can be wrong, so check it against the text.",
	},
	keyPassages: {
		title: "Key passages",
		explanation: "The source’s own sentences, chosen on this device without a model.",
	},
};

/** Shows the summary or, until there is one, the source's progress or the cause of its failure. */
export function SummaryCard({ source }: { source: Source }): ReactNode {
	const { state, summary, summaryMethod } = source;
	if (state === "failed") return <FailureNotice source={source} />;
	if (state === "ready")
		return (
			summaryMethod && (
				<Summary
					text={summary}
					hasPlaybackBar={getRecordingDurationMs(source) !== undefined}
					{...SUMMARY_METHODS[summaryMethod]}
				/>
			)
		);
	return (
		<Card>
			<SummaryLabel title={getPendingTitle(source)} badge={<SourceStateBadge source={source} />} />
			<SourceRowBody source={source} />
		</Card>
	);
}

/** Names what is being made, which is the source's text before its summary. */
function getPendingTitle({ kind, state }: Source): string {
	if (state === "summarising") return "Summary";
	return kind === "audio" ? "Transcript" : "Text";
}

function FailureNotice({ source }: { source: Source }): ReactNode {
	const { action, sheet } = useSourceRecovery(source);
	if (action && source.error && LANGUAGE_ERROR_CODES.includes(source.error.code))
		return <SpeechFailureNotice failure={source.error} onLanguageSelected={action.onPress} />;
	return (
		<>
			<Notice
				tone="error"
				title={
					getRecordingDurationMs(source)
						? "Not transcribed. The audio is kept."
						: "This source is not ready"
				}
				message={source.error && getFailureMessage(source.error)}
			>
				<ChipGroup>{action && <Chip {...action} />}</ChipGroup>
			</Notice>
			{sheet}
		</>
	);
}

interface SummaryProps {
	text: string;
	title: string;
	explanation: string;
	hasPlaybackBar: boolean;
}

function Summary({ text, title, explanation, hasPlaybackBar }: SummaryProps): ReactNode {
	const { isOpen, openSheet, closeSheet } = useSheet();
	const { height, fontScale } = useWindowDimensions();
	const isLargeText = useIsLargeText();
	const availableHeight = height - (hasPlaybackBar ? PLAYBACK_BAR_HEIGHT : 0);
	const badge = <RouteBadge modelRoute="local" provider={null} />;
	return (
		<>
			{isLargeText ? (
				<ListGroup>
					<ListRow title={title} onPress={openSheet} />
				</ListGroup>
			) : (
				<Card onPress={openSheet}>
					<SummaryLabel title={title} badge={badge} />
					<Text
						variant="callout"
						numberOfLines={availableHeight / fontScale < MIN_HEIGHT_FOR_PREVIEW ? 1 : 3}
					>
						{text.replace(/\s+/g, " ")}
					</Text>
				</Card>
			)}
			<Sheet title={title} trailing={badge} isOpen={isOpen} onClose={closeSheet}>
				<Text>{text}</Text>
				<Text variant="caption" color="textSecondary">
					{explanation}
				</Text>
				<Button label="Done" variant="secondary" onPress={closeSheet} />
			</Sheet>
		</>
	);
}

function SummaryLabel({ title, badge }: { title: string; badge: ReactNode }): ReactNode {
	return (
		<View style={styles.heading}>
			<Text variant="overline" color="textSecondary">
				{title}
			</Text>
			{badge}
		</View>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: 8,
	},
});
