import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { SecretField } from "@/components/ui/secret-field";
import { SetupStep } from "@/components/vault/setup-step";
import { useBiometricOptIn } from "@/components/vault/use-biometric-opt-in";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { joinVault } from "@/src/actions/sync";
import type { PickedDirectory } from "@/src/services/sync-directory";

interface JoinScreenProps {
	directory: PickedDirectory;
	onBack(): void;
}

export function JoinScreen({ directory, onBack }: JoinScreenProps): ReactNode {
	const session = useSession();
	const { optInSwitch, applyOptIn } = useBiometricOptIn();
	const [passphrase, setPassphrase] = useState("");
	const join = useAction(
		() => joinVault(session, directory, passphrase).then(applyOptIn),
		"inline",
	);

	return (
		<SetupStep
			title="Enter its passphrase"
			message={`There is a vault in “${directory.name}”. Open it with the passphrase that you use on your other device.`}
			onBack={onBack}
			footer={<Button label="Open vault" isPending={join.isPending} onPress={join.runAction} />}
		>
			<SecretField
				label="Passphrase"
				value={passphrase}
				onChangeText={setPassphrase}
				returnKeyType="go"
				onSubmitEditing={join.runAction}
				errorMessage={join.errorMessage}
			/>
			{optInSwitch}
		</SetupStep>
	);
}
