import Globe from "lucide-react-native/icons/globe";
import Link from "lucide-react-native/icons/link";
import Paperclip from "lucide-react-native/icons/paperclip";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { RecordButton } from "@/components/recording/record-button";
import { RecordingPanel } from "@/components/recording/recording-panel";
import { useActiveRecording } from "@/components/recording/use-active-recording";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { ErrorText, TextField } from "@/components/ui/text-field";
import { useStartWebSearch } from "@/components/web-search/use-start-web-search";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-records";
import { useIsNarrow } from "@/hooks/use-text-space";
import { captureNote } from "@/src/actions/capture";
import { isResearchKeptLocal } from "@/src/network/channel-policy";
import { isLinkText } from "@/src/network/link-address";
import type { Project } from "@/src/stores/schemas/project";
import { CONTENT_COLUMN, GUTTER } from "@/theme/metrics";
import { showLinkReview } from "./link-navigation";
import { usePdfCapture } from "./use-pdf-capture";

const LINE_HEIGHT = 21;
/** The top and bottom padding of a multiline `TextField`. */
const PADDING_HEIGHT = 24;
const MAX_LINE_COUNT = 5;
const LABEL = "Link, note or web search";
/** In a narrower window, the label would wrap beside the three buttons. */
const MIN_WIDTH_FOR_LABEL = 390;
const MIN_WIDTH_FOR_PHRASE = 260;

const LINK_REFUSAL =
	"“Keep research on this device” is on, so this link cannot be fetched. You can keep it as a note, or add the page as a PDF.";

interface CaptureBarProps {
	project: Project;
	text: string;
	onChangeText(text: string): void;
}

/** Takes any kind of source, or a search. A link or a search opens its review, and sends nothing. */
export function CaptureBar({ project, text, onChangeText }: CaptureBarProps): ReactNode {
	const vault = useVault();
	const { width, fontScale } = useWindowDimensions();
	const recording = useActiveRecording();
	const [isRecordButtonHeld, setIsRecordButtonHeld] = useState(false);
	const isKeptLocal = isResearchKeptLocal(useSettings(), project);
	const isPdfButtonVisible = !useIsNarrow() || text === "";
	const isLink = isLinkText(text);
	const canAddLink = isLink && !isKeptLocal;
	// A bare name with a dot, such as "node.js", may be a query.
	const canSearch = !isKeptLocal && !(isLink && text.includes("/"));

	function clearText(): void {
		onChangeText("");
		Keyboard.dismiss();
	}

	const startWebSearch = useStartWebSearch(clearText);
	const pdfCapture = usePdfCapture(project.id);
	const noteCapture = useAction(() => captureNote(vault, project.id, text).then(clearText));
	const linkCapture = useAction(() =>
		showLinkReview(vault, { projectId: project.id, purpose: "capture", url: text }).then(clearText),
	);

	return (
		<View style={styles.bar}>
			<View style={styles.controls}>
				<View style={styles.field}>
					<TextField
						label={LABEL}
						placeholder={getPlaceholder(width / fontScale, isKeptLocal)}
						multiline
						autoCorrect={!isLink}
						value={text}
						onChangeText={onChangeText}
						style={[
							styles.input,
							text === "" && { height: LINE_HEIGHT * fontScale + PADDING_HEIGHT },
						]}
						trailing={
							isPdfButtonVisible && (
								<IconButton
									icon={Paperclip}
									label="Add a PDF"
									color="textSecondary"
									isDisabled={pdfCapture.isPending}
									onPress={pdfCapture.runAction}
								/>
							)
						}
					/>
				</View>
				<RecordButton projectId={project.id} onHoldChange={setIsRecordButtonHeld} />
			</View>
			<ErrorText message={isLink && isKeptLocal ? LINK_REFUSAL : undefined} />
			{text.trim() !== "" && (
				<ChipGroup>
					{canAddLink && (
						<Chip label="Add link" icon={Link} isPrimary onPress={linkCapture.runAction} />
					)}
					<Chip
						label="Save note"
						icon={StickyNote}
						isPrimary={!canAddLink}
						onPress={noteCapture.runAction}
					/>
					{canSearch && (
						<Chip
							label="Search the web"
							icon={Globe}
							onPress={() => startWebSearch(project.id, text)}
						/>
					)}
				</ChipGroup>
			)}
			{recording && <RecordingPanel recording={recording} isHeld={isRecordButtonHeld} />}
		</View>
	);
}

function getPlaceholder(width: number, isKeptLocal: boolean): string {
	if (width < MIN_WIDTH_FOR_PHRASE) return "Add";
	if (isKeptLocal) return "Type a note";
	return width < MIN_WIDTH_FOR_LABEL ? "Add or search" : LABEL;
}

const styles = StyleSheet.create({
	bar: {
		...CONTENT_COLUMN,
		gap: 4,
		paddingHorizontal: GUTTER,
		paddingVertical: 8,
	},
	controls: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
	field: { flex: 1 },
	input: {
		lineHeight: LINE_HEIGHT,
		minHeight: LINE_HEIGHT + PADDING_HEIGHT,
		maxHeight: MAX_LINE_COUNT * LINE_HEIGHT + PADDING_HEIGHT,
		// iOS gives a multiline input its own top padding unless `paddingTop` is set.
		paddingTop: PADDING_HEIGHT / 2,
	},
});
