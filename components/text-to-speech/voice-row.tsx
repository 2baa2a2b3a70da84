import Play from "lucide-react-native/icons/play";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { RadioRow } from "@/components/ui/list-row";
import type { Voice, VoiceQuality } from "@/src/services/text-to-speech";

const QUALITY_LABELS: Partial<Record<VoiceQuality, string>> = {
	enhanced: "Enhanced",
	premium: "Premium",
};

interface VoiceRowProps {
	voice: Voice;
	isSelected: boolean;
	isPlaying: boolean;
	onSelect(): void;
	onToggleSample(): void;
}

export function VoiceRow({
	voice,
	isSelected,
	isPlaying,
	onSelect,
	onToggleSample,
}: VoiceRowProps): ReactNode {
	const details = [voice.localeName, QUALITY_LABELS[voice.quality]];
	return (
		<View style={styles.row}>
			<IconButton
				icon={isPlaying ? Volume2 : Play}
				label={isPlaying ? "Stop the sample" : `Hear ${voice.name}`}
				variant="secondary"
				color={isPlaying ? "success" : "text"}
				onPress={onToggleSample}
			/>
			<View style={styles.choice}>
				<RadioRow
					title={voice.name}
					description={details.filter(Boolean).join(" · ")}
					isSelected={isSelected}
					onPress={onSelect}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	choice: { flex: 1 },
});
