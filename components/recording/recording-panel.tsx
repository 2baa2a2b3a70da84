import Mic from "lucide-react-native/icons/mic";
import Pause from "lucide-react-native/icons/pause";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { useSheet } from "@/hooks/use-sheet";
import { deleteSource } from "@/src/actions/sources";
import type { Recording } from "@/src/speech/recording/recording";
import { RecordingCard } from "./recording-card";

interface RecordingPanelProps {
	recording: Recording;
	isHeld: boolean;
}

export function RecordingPanel({ recording, isHeld }: RecordingPanelProps): ReactNode {
	const vault = useVault();
	const discardSheet = useSheet();
	const { status } = useObservable(recording.state);
	const hint = isHeld
		? "Release to save. A tap records hands-free."
		: "Tap the square to save. Keep Carrel open until then. The auto-lock will not stop it.";
	return (
		<View style={styles.panel}>
			<RecordingCard recording={recording} hint={hint}>
				{!isHeld && (
					<ChipGroup>
						{status === "paused" ? (
							<Chip
								label="Resume"
								icon={Mic}
								isPrimary
								onPress={() => recording.resumeRecording()}
							/>
						) : (
							<Chip label="Pause" icon={Pause} onPress={() => recording.pauseRecording()} />
						)}
						<Chip label="Discard" icon={Trash} onPress={() => discardSheet.openSheet()} />
					</ChipGroup>
				)}
			</RecordingCard>
			<ConfirmSheet
				title="Discard this recording?"
				message="Everything recorded so far is deleted. This cannot be undone."
				confirmLabel="Discard"
				cancelLabel="Keep"
				isDestructive
				isOpen={discardSheet.isOpen}
				onClose={discardSheet.closeSheet}
				onConfirm={() => deleteSource(vault, recording.sourceId)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { marginTop: 6 },
});
