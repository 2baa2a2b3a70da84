import VolumeOff from "lucide-react-native/icons/volume-off";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/ui/button";
import { GroupedList } from "@/components/ui/grouped-list";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/states";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { updateSettings } from "@/src/actions/settings";
import type { VoiceGroup } from "@/src/speech/text-to-speech/voice-list";
import { PersonalVoiceCard } from "./personal-voice-card";
import { useVoiceOptions } from "./use-voice-options";
import { useVoiceSample } from "./use-voice-sample";
import { VoiceRow } from "./voice-row";

const GROUP_LABELS: Record<VoiceGroup, string> = {
	personal: "Personal Voice",
	deviceLanguage: "Your language",
	otherLanguage: "Other languages",
};

const SYSTEM_PAGE_NAME =
	Platform.OS === "android" ? "Text-to-speech output" : "Read & Speak (or Spoken Content)";
const DOWNLOAD_HINT = `Carrel never uses a voice that needs the internet. Download voices in your device’s settings, under Accessibility, then ${SYSTEM_PAGE_NAME}.`;

export function VoiceScreen(): ReactNode {
	return (
		<Screen>
			<ScreenHeader title="Read-aloud voice" />
			<VoiceList />
		</Screen>
	);
}

function VoiceList(): ReactNode {
	const vault = useVault();
	const { options, activeVoice, failure, reloadOptions } = useVoiceOptions();
	const { playingVoice, setPlayingVoice } = useVoiceSample();
	const selectAction = useAction((voiceId: string) =>
		updateSettings(vault, { textToSpeechVoiceId: voiceId }),
	);

	if (failure)
		return (
			<ErrorState title="The voices cannot be listed" failure={failure} onRetry={reloadOptions} />
		);
	if (!options) return <LoadingState />;
	if (options.entries.length === 0)
		return (
			<EmptyState icon={VolumeOff} title="No offline voice" message={DOWNLOAD_HINT}>
				<Button label="Check again" variant="secondary" onPress={reloadOptions} />
			</EmptyState>
		);

	const groups = Object.entries(GROUP_LABELS).map(([group, label]) => ({
		label,
		rows: options.entries
			.filter((voice) => voice.group === group)
			.map((voice) => (
				<VoiceRow
					key={voice.id}
					voice={voice}
					isSelected={voice.id === activeVoice?.id}
					isPlaying={voice.id === playingVoice?.id}
					onSelect={() => selectAction.runAction(voice.id)}
					onToggleSample={() => setPlayingVoice(voice.id === playingVoice?.id ? undefined : voice)}
				/>
			)),
	}));
	return (
		<GroupedList
			groups={groups}
			header={<PersonalVoiceCard access={options.personalVoiceAccess} onAnswer={reloadOptions} />}
			footnote={DOWNLOAD_HINT}
		/>
	);
}
