import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Button } from "@/components/ui/button";
import { ErrorText } from "@/components/ui/text-field";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { hasErrorCode } from "@/src/services/app-error";
import { BIOMETRIC_LABELS } from "./biometric-labels";
import { useBiometricStatus } from "./use-biometric-status";

/** The lock screen's biometric button. It is absent unless biometric unlock is on and available. */
export function BiometricUnlock({ canAutoPrompt }: { canAutoPrompt: boolean }): ReactNode {
	const session = useSession();
	const isAppActive = useObservable(useServices().isAppActive);
	const isPromptDue = useObservable(session.biometricPrompt.isDue);
	const status = useBiometricStatus();
	const kind = status.value?.isEnabled ? status.value.kind : undefined;

	function handleFailure(error: unknown): void {
		if (hasErrorCode(error, "biometricKeyInvalid")) status.reloadValue();
		if (!hasErrorCode(error, "biometricsCancelled")) throw error;
	}

	const unlock = useAction(() => session.unlockWithBiometrics().catch(handleFailure), "inline");
	const showPrompt = useEffectEvent(unlock.runAction);
	const shouldPrompt = canAutoPrompt && isPromptDue && isAppActive && kind !== undefined;

	useEffect(() => {
		if (shouldPrompt) void showPrompt();
	}, [shouldPrompt]);

	return (
		<>
			{kind && (
				<Button
					label={`Use ${BIOMETRIC_LABELS[kind].name}`}
					icon={BIOMETRIC_LABELS[kind].icon}
					variant="secondary"
					isPending={unlock.isPending}
					onPress={unlock.runAction}
				/>
			)}
			<ErrorText message={unlock.errorMessage} />
		</>
	);
}
