import AudioLines from "lucide-react-native/icons/audio-lines";
import { type ReactNode, useRef } from "react";
import { Keyboard, View } from "react-native";
import { MicrophoneDeniedNotice } from "@/components/dictation/microphone-denied-notice";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { startRecording } from "@/src/actions/capture-recording";
import { hasErrorCode } from "@/src/services/app-error";
import { CONTROL_HEIGHT, RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";
import { useActiveRecording } from "./use-active-recording";

const HOLD_DELAY_MS = 350;
/** A thumb that drifts this far from the button still holds it. */
const HOLD_RETENTION_OFFSET = 200;

interface RecordButtonProps {
	projectId: string;
	onHoldChange(isHeld: boolean): void;
}

/** Holding it records until it is released. A tap records until the next tap. */
export function RecordButton({ projectId, onHoldChange }: RecordButtonProps): ReactNode {
	const styles = useStyles();
	const vault = useVault();
	const { systemUi } = vault.services;
	const recording = useActiveRecording();
	const deniedSheet = useSheet();
	const resolveReleaseRef = useRef<() => void>(undefined);
	const starting = useAction((release?: Promise<void>) =>
		startRecording(vault, projectId).then(
			(newRecording) => void release?.then(() => newRecording.stopRecording()),
			(error) => {
				if (!hasErrorCode(error, "microphoneDenied")) throw error;
				deniedSheet.openSheet();
			},
		),
	);

	function toggleRecording(release?: Promise<void>): void {
		Keyboard.dismiss();
		systemUi.playHaptic("light");
		if (recording) recording.stopRecording();
		else void starting.runAction(release);
	}

	function startHold(): void {
		onHoldChange(true);
		// The release can come before the recording has started, as when a permission prompt appears.
		toggleRecording(
			new Promise((resolve) => {
				resolveReleaseRef.current = resolve;
			}),
		);
	}

	function endHold(): void {
		resolveReleaseRef.current?.();
		onHoldChange(false);
	}

	return (
		<>
			<Touchable
				aria-label={recording ? "Stop and save" : "Record"}
				accessibilityHint={recording ? undefined : "Records hands-free until you stop it"}
				delayLongPress={HOLD_DELAY_MS}
				pressRetentionOffset={HOLD_RETENTION_OFFSET}
				onPress={toggleRecording}
				onLongPress={startHold}
				onPressOut={endHold}
				style={[styles.button, recording && styles.active]}
			>
				{recording ? (
					<View style={styles.stopSymbol} />
				) : (
					<Icon icon={AudioLines} size={22} color="onPrimary" />
				)}
				{/* A touch is cancelled if its target unmounts, so this covers the changing symbol. */}
				<View style={styles.touchTarget} collapsable={false} />
			</Touchable>
			<Sheet title="Not recording" isOpen={deniedSheet.isOpen} onClose={deniedSheet.closeSheet}>
				<MicrophoneDeniedNotice />
				<Button label="Close" variant="secondary" onPress={deniedSheet.closeSheet} />
			</Sheet>
		</>
	);
}

const useStyles = createStylesHook((colors) => ({
	button: {
		width: CONTROL_HEIGHT,
		height: CONTROL_HEIGHT,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.pill,
		backgroundColor: colors.primary,
	},
	active: { backgroundColor: colors.error },
	stopSymbol: { width: 16, height: 16, borderRadius: 4, backgroundColor: colors.onPrimary },
	touchTarget: { position: "absolute", width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));
