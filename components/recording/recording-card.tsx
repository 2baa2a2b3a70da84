import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { LevelMeter } from "@/components/ui/level-meter";
import { useObservable } from "@/hooks/use-observable";
import { getFailureMessage } from "@/src/services/app-error";
import type { Recording, RecordingState } from "@/src/speech/recording/recording";
import { RADII } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme";

const TITLES: Record<RecordingState["status"], string> = {
	recording: "Recording",
	paused: "Paused",
	interrupted: "Interrupted",
	stopped: "Saving…",
};

const INTERRUPTION_MESSAGE =
	"A call or another app has the microphone. Recording resumes by itself, and the gap is marked.";

interface RecordingCardProps extends PropsWithChildren {
	recording: Recording;
	/** Shown while audio is being recorded. */
	hint: string;
}

/** The state and level of a recording in progress. It shows nothing that the lock must hide. */
export function RecordingCard({ recording, hint, children }: RecordingCardProps): ReactNode {
	const styles = useStyles();
	const { status, failure } = useObservable(recording.state);
	const isRecording = status === "recording";
	const warning =
		status === "interrupted" ? INTERRUPTION_MESSAGE : failure && getFailureMessage(failure);
	return (
		<Card>
			<View style={[styles.line, styles.heading]}>
				<View style={[styles.dot, isRecording && styles.activeDot]} />
				<StatusText variant="headline" maxFontSizeMultiplier={1.3} style={styles.title}>
					{TITLES[status]}
				</StatusText>
				<Badge tone="success" icon={LockKeyhole} label="Encrypted" />
			</View>
			<View style={styles.line}>
				<LevelMeter input={recording} isActive={isRecording} color="error" />
			</View>
			{/* The card does not scroll, so its buttons must stay within a small window. */}
			<StatusText
				variant="caption"
				maxFontSizeMultiplier={1.3}
				color={warning ? "warning" : "textSecondary"}
			>
				{warning ?? (isRecording ? hint : "The microphone is off.")}
			</StatusText>
			{children}
		</Card>
	);
}

const useStyles = createStylesHook((colors) => ({
	line: { flexDirection: "row", alignItems: "center", gap: 8 },
	heading: { flexWrap: "wrap" },
	dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.switchOff },
	activeDot: { backgroundColor: colors.error },
	title: { flexGrow: 1 },
}));
