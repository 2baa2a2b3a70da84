import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { useShowToast } from "@/contexts/toast-context";
import { useSheet } from "@/hooks/use-sheet";
import type { TextMatch } from "@/src/documents/text-search";
import type { SourceText } from "@/src/research/source-text";
import { CorrectionSheet, type TranscriptPassage } from "./correction-sheet";

interface CorrectionButtonProps {
	sourceId: string;
	sourceText: SourceText;
	/** The passage in which this range starts is the one to correct. */
	range: TextMatch | undefined;
	onOpen(): void;
	/** Receives the empty range at the start of the corrected passage. */
	onCorrected(range: TextMatch): void;
}

export function CorrectionButton({
	sourceId,
	sourceText,
	range,
	onOpen,
	onCorrected,
}: CorrectionButtonProps): ReactNode {
	const showToast = useShowToast();
	const {
		isOpen,
		value: passage,
		openSheet,
		closeSheet,
	} = useSheet<TranscriptPassage & TextMatch>();

	function startCorrection(): void {
		const segmentIndex = range ? sourceText.toSegmentRange(range).segmentIndex : -1;
		const segment = sourceText.segments[segmentIndex];
		if (segment) {
			onOpen();
			openSheet({ ...segment, segmentIndex });
		} else {
			showToast({ message: "First tap the sentence that you want to correct." });
		}
	}

	return (
		<>
			<IconButton icon={Pencil} label="Correct the transcript" onPress={startCorrection} />
			{passage && (
				<CorrectionSheet
					sourceId={sourceId}
					passage={passage}
					isOpen={isOpen}
					onClose={closeSheet}
					onCorrected={() => onCorrected({ start: passage.start, end: passage.start })}
				/>
			)}
		</>
	);
}
