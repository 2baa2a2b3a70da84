import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import type { ReactNode } from "react";
import { VoiceSettingsRow } from "@/components/text-to-speech/voice-settings-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useSettings } from "@/hooks/use-records";
import { getLanguageName } from "./language-names";

export function VoiceSettingsSection(): ReactNode {
	const { speechLocale } = useSettings();
	return (
		<Section label="Voice">
			<ListGroup>
				<ListRow
					icon={Mic}
					title="Speech language"
					value={speechLocale ? getLanguageName(speechLocale) : "Device"}
					onPress={() => router.push("/settings/speech-language")}
				/>
				<VoiceSettingsRow />
			</ListGroup>
		</Section>
	);
}
