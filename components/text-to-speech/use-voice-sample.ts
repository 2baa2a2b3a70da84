import { useEffect, useState } from "react";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { playVoiceSample } from "@/src/actions/text-to-speech";
import { getErrorMessage } from "@/src/services/app-error";
import type { Voice } from "@/src/services/text-to-speech";

interface VoiceSample {
	readonly playingVoice: Voice | undefined;
	/** Replaces the sample that is playing. `undefined` stops it. */
	setPlayingVoice(voice: Voice | undefined): void;
}

export function useVoiceSample(): VoiceSample {
	const vault = useVault();
	const showToast = useShowToast();
	const [playingVoice, setPlayingVoice] = useState<Voice>();

	useEffect(() => {
		if (!playingVoice) return;
		const controller = new AbortController();
		const { signal } = controller;
		void playVoiceSample(vault, playingVoice, signal)
			.catch((error) => {
				if (!signal.aborted) showToast({ message: getErrorMessage(error) });
			})
			.then(() => {
				if (!signal.aborted) setPlayingVoice(undefined);
			});
		return () => controller.abort();
	}, [vault, playingVoice, showToast]);

	return { playingVoice, setPlayingVoice };
}
