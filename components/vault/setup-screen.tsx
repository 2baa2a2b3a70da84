import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { useSession } from "@/contexts/session-context";
import { useAction } from "@/hooks/use-action";
import { type NewPassphrase, newPassphraseSchema } from "@/src/vault/passphrase";
import { LostPassphraseNotice, NewPassphraseFields } from "./new-passphrase-fields";
import { SetupStep } from "./setup-step";
import { useBiometricOptIn } from "./use-biometric-opt-in";

export function SetupScreen({ onBack }: { onBack(): void }): ReactNode {
	const session = useSession();
	const { optInSwitch, applyOptIn } = useBiometricOptIn();
	const form = useForm({
		resolver: zodResolver(newPassphraseSchema),
		defaultValues: { passphrase: "", confirmation: "" },
	});
	const creation = useAction(({ passphrase }: NewPassphrase) =>
		session.createVault(passphrase).then(applyOptIn),
	);

	return (
		<SetupStep
			title="Choose a passphrase"
			message="It encrypts everything you write. Four or five unrelated words work well."
			onBack={onBack}
			footer={
				<Button
					label="Create vault"
					isPending={creation.isPending}
					onPress={form.handleSubmit(creation.runAction)}
				/>
			}
		>
			<FormProvider {...form}>
				<NewPassphraseFields label="Passphrase" />
			</FormProvider>
			<LostPassphraseNotice />
			{optInSwitch}
		</SetupStep>
	);
}
