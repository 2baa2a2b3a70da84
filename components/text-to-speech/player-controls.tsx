import { useKeepAwake } from "expo-keep-awake";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { AlertText } from "@/components/ui/announced-text";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useSession } from "@/contexts/session-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { cyclePlayerSpeed } from "@/src/actions/text-to-speech";
import { getFailureMessage } from "@/src/services/app-error";
import type { TextToSpeechPlayer } from "@/src/speech/text-to-speech/player";

interface PlayerControlsProps {
	player: TextToSpeechPlayer;
	onClose(): void;
}

/** Opens `player` on mount and closes it on unmount. */
export function PlayerControls({ player, onClose }: PlayerControlsProps): ReactNode {
	const vault = useVault();
	const session = useSession();
	const { isPlaying, speed, progress, failure } = useObservable(player.state);
	const speedAction = useAction(() => cyclePlayerSpeed(vault, player));
	const handleEnd = useEffectEvent(onClose);

	useEffect(() => {
		player.openPlayer({ onSpeech: () => session.recordActivity(), onEnd: () => handleEnd() });
		return () => player.closePlayer();
	}, [player, session]);

	return (
		<>
			{isPlaying && <KeepAwake />}
			<View style={styles.summary}>
				{failure ? (
					<AlertText variant="caption" color="error" isCentered>
						{getFailureMessage(failure)}
					</AlertText>
				) : (
					<Text variant="caption" color="textSecondary" numberOfLines={2} isCentered>
						{`Read on this device by ${player.voice.name}`}
					</Text>
				)}
				<ProgressBar label="Read so far" fraction={progress} tone="success" />
			</View>
			<View style={styles.controls}>
				<View style={styles.leading}>
					<Chip
						label={`${speed}×`}
						accessibilityLabel={`Speed, ${speed}×`}
						onPress={speedAction.runAction}
					/>
				</View>
				<IconButton
					icon={SkipBack}
					label="Previous sentence"
					onPress={() => player.skipToPreviousSentence()}
				/>
				<IconButton
					icon={isPlaying ? Pause : Play}
					label={isPlaying ? "Pause" : "Resume"}
					variant="primary"
					onPress={() => (isPlaying ? player.pausePlayback() : player.resumePlayback())}
				/>
				<IconButton
					icon={SkipForward}
					label="Next sentence"
					onPress={() => player.skipToNextSentence()}
				/>
				<View style={styles.trailing}>
					<ClosePlayerButton onPress={onClose} />
				</View>
			</View>
		</>
	);
}

export function ClosePlayerButton({ onPress }: { onPress(): void }): ReactNode {
	return <IconButton icon={X} label="Stop reading" variant="secondary" onPress={onPress} />;
}

/** A screen that turns off makes the app inactive, which would pause playback. */
function KeepAwake(): ReactNode {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return null;
}

const styles = StyleSheet.create({
	summary: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
	controls: { flexDirection: "row", alignItems: "center", gap: 4, padding: 4 },
	leading: { flex: 1, alignItems: "flex-start" },
	trailing: { flex: 1, alignItems: "flex-end" },
});
