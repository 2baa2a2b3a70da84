import { useFocusEffect } from "expo-router";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import {
	type PropsWithChildren,
	type ReactNode,
	type Ref,
	useCallback,
	useEffect,
	useImperativeHandle,
	useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { ErrorText } from "@/components/ui/text-field";
import { useSession } from "@/contexts/session-context";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { createPlayback } from "@/src/actions/recordings";
import { getFailureMessage } from "@/src/services/app-error";
import type { Playback } from "@/src/speech/recording/playback";
import { getNextSpeed } from "@/src/speech/text-to-speech/speeds";
import type { Source } from "@/src/stores/schemas/source";
import { RADII } from "@/theme/metrics";
import { SeekBar } from "./seek-bar";

interface PlaybackBarProps extends PropsWithChildren {
	ref: Ref<Playback>;
	source: Source;
}

/** Plays a recording while its screen is visible. Its children are further buttons. */
export function PlaybackBar({ ref, source, children }: PlaybackBarProps): ReactNode {
	const session = useSession();
	const vault = useVault();
	const [playback] = useState(() => createPlayback(vault, source));
	const { isPlaying, positionMs, speed, failure } = useObservable(playback.state);

	useImperativeHandle(ref, () => playback);
	useFocusEffect(useCallback(() => () => playback.pausePlayback(), [playback]));
	useEffect(
		() => vault.services.isAppActive.subscribe(() => playback.pausePlayback()),
		[vault, playback],
	);
	useEffect(
		() =>
			playback.state.subscribe(() => {
				if (playback.state.getValue().isPlaying) session.recordActivity();
			}),
		[session, playback],
	);

	return (
		<>
			<Card style={styles.controls}>
				<IconButton
					icon={isPlaying ? Pause : Play}
					label={isPlaying ? "Pause" : "Play"}
					variant="primary"
					onPress={() => (isPlaying ? playback.pausePlayback() : playback.startPlayback())}
				/>
				<SeekBar
					positionMs={positionMs}
					durationMs={playback.durationMs}
					markerOffsetsMs={source.interruptions?.map(({ offsetMs }) => offsetMs) ?? []}
					onSeek={(newPositionMs) => playback.setPosition(newPositionMs)}
				/>
				<View style={styles.buttons}>
					<Chip
						label={`${speed}×`}
						accessibilityLabel={`Speed, ${speed}×`}
						onPress={() => playback.setSpeed(getNextSpeed(speed))}
					/>
					{children}
				</View>
			</Card>
			<ErrorText message={failure && getFailureMessage(failure)} />
		</>
	);
}

const styles = StyleSheet.create({
	controls: {
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
		padding: 8,
		borderRadius: RADII.sheet,
	},
	buttons: { flexDirection: "row", marginStart: -8 },
});
