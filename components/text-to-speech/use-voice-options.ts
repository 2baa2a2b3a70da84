import { useIsFocused } from "expo-router";
import { useVault } from "@/contexts/vault-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useObservable } from "@/hooks/use-observable";
import { useSettings } from "@/hooks/use-records";
import { loadVoiceOptions, type VoiceOptions } from "@/src/actions/text-to-speech";
import type { Failure } from "@/src/services/app-error";
import { findActiveVoice, type VoiceEntry } from "@/src/speech/text-to-speech/voice-list";

interface VoiceOptionsState {
	readonly options: VoiceOptions | undefined;
	readonly activeVoice: VoiceEntry | undefined;
	readonly failure: Failure | undefined;
	reloadOptions(): void;
}

/** Reloads when the user returns, because voices are added and removed in the system settings. */
export function useVoiceOptions(): VoiceOptionsState {
	const vault = useVault();
	const { textToSpeechVoiceId } = useSettings();
	const isFocused = useIsFocused();
	const isAppActive = useObservable(vault.services.isAppActive);
	const { value, failure, reloadValue } = useAsyncValue(String(isFocused && isAppActive), () =>
		loadVoiceOptions(vault),
	);
	const activeVoice = value && findActiveVoice(value.entries, textToSpeechVoiceId);
	return { options: value, activeVoice, failure, reloadOptions: reloadValue };
}
