import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { RecordingCard } from "./recording-card";
import { useActiveRecording } from "./use-active-recording";

/** Shows on the lock screen that the microphone is on. It renders nothing otherwise. */
export function LockedRecordingCard(): ReactNode {
	const recording = useActiveRecording();
	if (!recording) return null;
	return (
		<RecordingCard recording={recording} hint="The recording goes on while Carrel is locked.">
			<Button label="Stop and save" variant="secondary" onPress={() => recording.stopRecording()} />
		</RecordingCard>
	);
}
