import Timer from "lucide-react-native/icons/timer";
import { type ReactNode, useState } from "react";
import { Announcement } from "@/components/ui/announced-text";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { Notice } from "@/components/ui/notice";
import { SecretField } from "@/components/ui/secret-field";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { getFailureMessage, hasErrorCode } from "@/src/services/app-error";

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
			{isLockedOut && <LockoutNotice remainingSeconds={remainingSeconds} />}
			<Button
				label="Unlock"
				isDisabled={isLockedOut}
				isPending={unlock.isPending}
				onPress={unlock.runAction}
			/>
		</>
	);
}

function LockoutNotice({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
	return (
		<Notice
			tone="error"
			icon={Timer}
			title="Too many wrong tries"
			message={`Try again in ${formatCount(remainingSeconds, "second")}.`}
		>
			<Announcement message={getFailureMessage({ code: "lockedOut", params: {} })} />
		</Notice>
	);
}
