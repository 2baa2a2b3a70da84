import VolumeOff from "lucide-react-native/icons/volume-off";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import type { EditorContext } from "@/components/editor/editor-tool";
import { FloatingBar } from "@/components/editor/floating-bar";
import { StatusText } from "@/components/ui/announced-text";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { useSession } from "@/contexts/session-context";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useBackButton } from "@/hooks/use-back-button";
import { useIsCovered } from "@/hooks/use-is-covered";
import { useObservableSelector } from "@/hooks/use-observable";
import { createTextToSpeechPlayer } from "@/src/actions/text-to-speech";
import { getFailureMessage } from "@/src/services/app-error";
import { ClosePlayerButton, PlayerControls } from "./player-controls";

/** Replaces the editor's bottom bar, and reads aloud for as long as it is mounted. */
export function PlayerBar({ context }: { context: EditorContext }): ReactNode {
	const { controller, showBar } = context;
	const vault = useVault();
	const isCovered = useIsCovered(true);
	const isUnlocked = useObservableSelector(
		useSession().state,
		({ status }) => status === "unlocked",
	);
	const { value: player, failure } = useAsyncValue(controller.documentId, () =>
		createTextToSpeechPlayer(vault, controller),
	);

	function closeBar(): void {
		showBar("main");
	}

	useBackButton(true, closeBar);
	useEffect(() => {
		if (isCovered || !isUnlocked) showBar("main");
	}, [isCovered, isUnlocked, showBar]);

	return (
		<FloatingBar label="Read aloud">
			{player ? (
				<PlayerControls player={player} onClose={closeBar} />
			) : (
				<View style={styles.status}>
					{failure ? <Icon icon={VolumeOff} color="textSecondary" /> : <Spinner size={18} />}
					<StatusText variant="caption" style={styles.message}>
						{failure ? getFailureMessage(failure) : "Starting the voice…"}
					</StatusText>
					<ClosePlayerButton onPress={closeBar} />
				</View>
			)}
		</FloatingBar>
	);
}

const styles = StyleSheet.create({
	status: { flexDirection: "row", alignItems: "center", gap: 12, paddingStart: 14 },
	message: { flex: 1, paddingVertical: 8 },
});
