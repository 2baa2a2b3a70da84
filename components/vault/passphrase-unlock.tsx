import Timer from "lucide-react-native/icons/timer";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { Notice } from "@/components/ui/notice";
import { SecretField } from "@/components/ui/secret-field";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { hasErrorCode } from "@/src/services/app-error";

export function PassphraseUnlock(): ReactNode {
	const session = useSession();
	const { systemUi } = useServices();
	const remainingSeconds = useObservable(session.resources.lockout.remainingSeconds);
	const isLockedOut = remainingSeconds > 0;
	const [passphrase, setPassphrase] = useState("");

	function handleFailure(error: unknown): void {
		systemUi.playHaptic("warning");
		if (hasErrorCode(error, "wrongPassphrase", "lockedOut")) setPassphrase("");
		// The countdown reports a lockout, so that no message outlasts it.
		if (!hasErrorCode(error, "lockedOut")) throw error;
	}

	const unlock = useAction(
		() => session.unlockWithPassphrase(passphrase).catch(handleFailure),
		"inline",
	);

	return (
		<>
			<SecretField
				label="Passphrase"
				value={passphrase}
				onChangeText={setPassphrase}
				returnKeyType="go"
				submitBehavior="submit"
				onSubmitEditing={unlock.runAction}
				errorMessage={unlock.errorMessage}
			/>
			{isLockedOut && (
				<Notice
					tone="error"
					icon={Timer}
					title="Too many wrong tries"
					message={`Try again in ${formatCount(remainingSeconds, "second")}.`}
				/>
			)}
			<Button
				label="Unlock"
				isDisabled={isLockedOut}
				isPending={unlock.isPending}
				onPress={unlock.runAction}
			/>
		</>
	);
}
