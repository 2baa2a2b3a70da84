import { router } from "expo-router";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useVoiceOptions } from "./use-voice-options";

/** The Settings row that opens the voice list. */
export function VoiceSettingsRow(): ReactNode {
	const { options, activeVoice } = useVoiceOptions();
	return (
		<ListRow
			icon={Volume2}
			title="Read-aloud voice"
			value={options && (activeVoice?.name ?? "None")}
			onPress={() => router.push("/settings/voice")}
		/>
	);
}
