import { useSession } from "@/contexts/session-context";
import { useObservable } from "@/hooks/use-observable";
import type { Recording } from "@/src/speech/recording/recording";

/** It also works on the lock screen. */
export function useActiveRecording(): Recording | undefined {
	return useObservable(useSession().resources.audioFocus.activeRecording);
}
