import { type ReactNode, useState } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { useAsyncValue } from "@/hooks/use-async-value";
import { setBiometricUnlock } from "@/src/actions/vault";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { BiometricSwitch } from "./biometric-switch";

const OPT_IN_FAILURE_MESSAGE =
	"Your vault is ready, but quick unlock is off. You can turn it on in Settings.";

interface BiometricOptIn {
	readonly optInSwitch: ReactNode;
	/** Never rejects. */
	applyOptIn(vault: UnlockedVault): Promise<void>;
}

/** Offers biometric unlock for a vault that does not exist on this device yet. */
export function useBiometricOptIn(): BiometricOptIn {
	const { biometrics } = useServices();
	const showToast = useShowToast();
	const biometricKind = useAsyncValue("biometricKind", () => biometrics.getAvailableKind()).value;
	const [isOptedIn, setIsOptedIn] = useState(false);

	async function applyOptIn(vault: UnlockedVault): Promise<void> {
		if (!isOptedIn) return;
		await setBiometricUnlock(vault, true).catch(() =>
			showToast({ message: OPT_IN_FAILURE_MESSAGE }),
		);
	}

	const optInSwitch = biometricKind && (
		<ListGroup>
			<BiometricSwitch kind={biometricKind} isOn={isOptedIn} onChange={setIsOptedIn} />
		</ListGroup>
	);
	return { optInSwitch, applyOptIn };
}
