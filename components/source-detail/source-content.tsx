import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { CorrectionButton } from "@/components/recording/correction-button";
import { InterruptionBanner } from "@/components/recording/interruption-banner";
import { PlaybackBar } from "@/components/recording/playback-bar";
import { Banner } from "@/components/ui/banner";
import { formatCount } from "@/components/ui/format";
import { getRecordingDurationMs } from "@/src/actions/recordings";
import type { TextMatch } from "@/src/documents/text-search";
import { parseSeconds } from "@/src/documents/timestamps";
import type { Quotation, SegmentRange, SourceText } from "@/src/research/source-text";
import type { Playback } from "@/src/speech/recording/playback";
import type { Source } from "@/src/stores/schemas/source";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";
import { ClipFooter } from "./clip-footer";
import { ClipList } from "./clip-list";
import { OriginalTab } from "./original-tab";
import { ReaderWebView } from "./reader-webview";
import { SourceTabs, type TabName } from "./source-tabs";
import { SummaryCard } from "./summary-card";
import { TextSearchBar } from "./text-search-bar";
import { useTextSearch } from "./use-text-search";

export interface SourceRouteOptions {
	/** The text opens at this range. */
	match?: SegmentRange;
	/** The document that the user came from, which clips go to. */
	documentId?: string;
}

interface SourceContentProps extends SourceRouteOptions {
	source: Source;
	sourceText: SourceText | undefined;
	/** Fills the Text tab while there is no `sourceText`. */
	textFallback: ReactNode;
}

export function SourceContent({
	source,
	sourceText,
	textFallback,
	match,
	documentId,
}: SourceContentProps): ReactNode {
	const { damagedPageCount = 0 } = source;
	const [tabName, setTabName] = useState<TabName>("text");
	const [passage, setPassage] = useState(() => match && sourceText?.toTextRange(match));
	const [selection, setSelection] = useState<TextMatch>();
	const search = useTextSearch(sourceText, () => setPassage(undefined));
	const range = selection ?? passage;
	const playbackRef = useRef<Playback>(null);

	const seekToPassage = useEffectEvent((newPassage: TextMatch) => {
		const segment = sourceText?.segments[sourceText.toSegmentRange(newPassage).segmentIndex];
		playbackRef.current?.setPosition(1000 * (parseSeconds(segment?.locator ?? "") ?? 0));
	});

	useEffect(() => {
		if (passage) seekToPassage(passage);
	}, [passage]);

	function showPassage(newPassage: TextMatch | undefined): void {
		setSelection(undefined);
		setPassage(newPassage);
		setTabName("text");
	}

	function toggleSentence(sentence: TextMatch): void {
		Keyboard.dismiss();
		const isCurrent = sentence.start === passage?.start && sentence.end === passage.end;
		setPassage(isCurrent ? undefined : sentence);
	}

	function showCorrection(correctedRange: TextMatch): void {
		showPassage(correctedRange);
		search.setTypedText(undefined);
	}

	function openSearch(): void {
		setTabName("text");
		search.setTypedText("");
	}

	function openClip(clip: Quotation): void {
		showPassage(sourceText?.findQuotation(clip));
	}

	return (
		<>
			<View style={styles.header}>
				{getRecordingDurationMs(source) !== undefined && (
					<PlaybackBar ref={playbackRef} source={source}>
						{sourceText && (
							<CorrectionButton
								sourceId={source.id}
								sourceText={sourceText}
								range={range}
								onOpen={() => playbackRef.current?.pausePlayback()}
								onCorrected={showCorrection}
							/>
						)}
					</PlaybackBar>
				)}
				{search.typedText === undefined ? (
					<>
						<SummaryCard source={source} />
						{damagedPageCount > 0 && (
							<Banner
								tone="warning"
								icon={TriangleAlert}
								message={`${formatCount(damagedPageCount, "damaged page")} could not be read.`}
							/>
						)}
						<InterruptionBanner
							interruptions={source.interruptions ?? []}
							onSeek={(positionMs) => playbackRef.current?.setPosition(positionMs)}
						/>
						<SourceTabs
							source={source}
							tabName={tabName}
							onSelect={setTabName}
							onSearch={sourceText && openSearch}
						/>
					</>
				) : (
					<TextSearchBar search={search} />
				)}
			</View>
			<View style={styles.body}>
				{/* The text stays mounted behind the other tabs, so it keeps its scroll position. */}
				<View
					aria-hidden={tabName !== "text"}
					style={[StyleSheet.absoluteFill, tabName !== "text" && styles.hidden]}
				>
					{sourceText ? (
						<>
							<ReaderWebView
								// The page keeps the text that it has received, so a correction reloads it.
								key={sourceText.text}
								sourceText={sourceText}
								query={search.query}
								activeMatch={search.activeMatch}
								passage={passage}
								hasSelection={selection !== undefined}
								onSelectionChange={setSelection}
								onSentenceTap={toggleSentence}
							/>
							<ClipFooter
								source={source}
								quotation={range && sourceText.getQuotation(range)}
								initialDocumentId={documentId}
								onClipped={() => showPassage(undefined)}
							/>
						</>
					) : (
						textFallback
					)}
				</View>
				{tabName === "clips" && <ClipList source={source} onOpen={openClip} />}
				{tabName === "original" && (
					<OriginalTab
						source={source}
						sourceText={sourceText}
						segmentIndex={(range && sourceText?.toSegmentRange(range).segmentIndex) ?? 0}
					/>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	header: {
		...CONTENT_COLUMN,
		gap: 10,
		paddingHorizontal: GUTTER,
		paddingTop: 14,
		paddingBottom: 4,
	},
	body: { flex: 1 },
	hidden: { opacity: 0, pointerEvents: "none" },
});
