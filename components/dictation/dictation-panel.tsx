import Mic from "lucide-react-native/icons/mic";
import Pause from "lucide-react-native/icons/pause";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { AlertText } from "@/components/ui/announced-text";
import { Badge } from "@/components/ui/badge";
import { Button, ButtonRow } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { LevelMeter } from "@/components/ui/level-meter";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/use-action";
import { useObservable, useObservableSelector } from "@/hooks/use-observable";
import type { Dictation, DictationState } from "@/src/speech/dictation/dictation";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { SpeechFailureNotice } from "./speech-failure-notice";
import { TranscriptField } from "./transcript-field";

const TITLES: Record<DictationState["status"], string> = {
	starting: "Starting…",
	listening: "Listening",
	paused: "Paused",
};

interface DictationPanelProps extends SheetControlProps {
	dictation: Dictation;
	onInsert(text: string): Promise<void>;
}

export function DictationPanel({
	dictation,
	isOpen,
	onClose,
	onInsert,
}: DictationPanelProps): ReactNode {
	const { speechRecognition, systemUi } = useServices();
	const { transcript } = dictation;
	const { status, failure } = useObservable(dictation.state);
	const hasText = useObservableSelector(transcript.state, () => transcript.getText() !== "");
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const insertion = useAction(async () => {
		await dictation.pauseListening();
		await onInsert(transcript.getText());
		systemUi.playHaptic("success");
		onClose();
	});

	function resumeListening(): void {
		Keyboard.dismiss();
		systemUi.playHaptic("light");
		dictation.startListening();
	}

	function pauseListening(): void {
		systemUi.playHaptic("light");
		void dictation.pauseListening();
	}

	function requestClose(): void {
		if (insertion.isPending) return;
		void dictation.pauseListening();
		if (hasText) setIsConfirmingDiscard(true);
		else onClose();
	}

	function discardText(): void {
		setIsConfirmingDiscard(false);
		onClose();
	}

	return (
		<Sheet
			isOpen={isOpen}
			onClose={requestClose}
			title={failure ? "Not listening" : TITLES[status]}
			trailing={<Badge tone="success" icon={Smartphone} label={speechRecognition.label} />}
			isDismissible={false}
		>
			{failure && <SpeechFailureNotice failure={failure} onLanguageSelected={resumeListening} />}
			<TranscriptField transcript={transcript} status={status} isCompact={failure !== undefined} />
			{isConfirmingDiscard ? (
				<>
					<View style={styles.controls}>
						<AlertText variant="rowTitle" isCentered>
							Discard what you dictated?
						</AlertText>
					</View>
					<ButtonRow>
						<Button
							label="Keep"
							variant="secondary"
							onPress={() => setIsConfirmingDiscard(false)}
						/>
						<Button label="Discard" variant="destructive" onPress={discardText} />
					</ButtonRow>
				</>
			) : (
				<>
					<View style={styles.controls}>
						<LevelMeter input={dictation} color="success" isActive={status === "listening"} />
						<IconButton
							icon={status === "paused" ? Mic : Pause}
							label={status === "paused" ? "Resume" : "Pause"}
							variant="secondary"
							onPress={status === "paused" ? resumeListening : pauseListening}
						/>
					</View>
					<ButtonRow>
						<Button label="Cancel" variant="secondary" onPress={requestClose} />
						<Button
							label="Done"
							isDisabled={!hasText}
							isPending={insertion.isPending}
							onPress={insertion.runAction}
						/>
					</ButtonRow>
				</>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	controls: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 10,
	},
});
