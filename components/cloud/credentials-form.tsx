import { zodResolver } from "@hookform/resolvers/zod";
import { router, useNavigation } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { ConnectionOutcome } from "@/components/settings/connection-outcome";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { type Credentials, connectProvider, credentialsSchema } from "@/src/actions/providers";
import { PROVIDER_APIS } from "@/src/ai/cloud/providers";
import type { ProviderId } from "@/src/services/keychain";
import type { Provider } from "@/src/stores/schemas/provider";
import { ROOT_ID } from "@/src/stores/tables";

interface CredentialsFormProps {
	providerId: ProviderId;
	provider: Provider | undefined;
	/** Turns off the question about unsaved input. */
	isClosing: boolean;
}

/** A stored key is never read back into the form. */
export function CredentialsForm({
	providerId,
	provider,
	isClosing,
}: CredentialsFormProps): ReactNode {
	const vault = useVault();
	const navigation = useNavigation();
	const hasAddress = PROVIDER_APIS[providerId].baseUrl === null;
	const [hasConnected, setHasConnected] = useState(false);
	const form = useForm({
		resolver: zodResolver(credentialsSchema),
		defaultValues: { address: provider?.endpoint ?? "", key: "" },
	});
	const { isDirty, dirtyFields } = useFormState({ control: form.control });
	const isSaved = provider !== undefined && !isDirty;
	const isKeyForOldAddress = provider?.hasKey && dirtyFields.address;

	const connection = useAction(async (credentials: Credentials) => {
		setHasConnected(false);
		const address = await connectProvider(vault, providerId, credentials);
		form.reset({ address, key: "" });
		setHasConnected(true);
		if (!provider?.modelName && navigation.isFocused())
			router.push(`/settings/cloud/${providerId}/model`);
	}, "inline");
	const submitForm = form.handleSubmit((credentials) => connection.runAction(credentials));

	useFormDraft({
		ownerId: ROOT_ID,
		formName: `provider/${providerId}`,
		getUnsavedValues: () => (isDirty ? { address: form.getValues("address") } : undefined),
		restoreValues: ({ address }) => form.setValue("address", address, { shouldDirty: true }),
	});

	return (
		<>
			{hasAddress && (
				<Section label="Address">
					<FormField
						control={form.control}
						name="address"
						label="Server address"
						placeholder="http://192.168.1.20:11434"
						icon={Globe}
						inputMode="url"
						autoCapitalize="none"
						autoCorrect={false}
						onSubmitEditing={submitForm}
					/>
				</Section>
			)}
			<Section
				label={hasAddress ? "API key (optional)" : "API key"}
				footnote={
					isKeyForOldAddress
						? "The saved key is never sent to a new address. Paste it again if this server needs it."
						: "Kept only in this device’s keychain."
				}
			>
				<FormField
					control={form.control}
					name="key"
					label="API key"
					placeholder={
						provider?.hasKey && !isKeyForOldAddress ? "Saved. Paste to replace" : "Paste your key"
					}
					icon={KeyRound}
					isSecret
					onSubmitEditing={submitForm}
				/>
			</Section>
			<ConnectionOutcome
				hasConnected={hasConnected && isSaved}
				errorMessage={connection.errorMessage}
			/>
			<Section footnote="This asks for the list of models. Nothing from your projects is sent.">
				<Button
					label={isSaved ? "Test connection" : "Test and save"}
					variant={isSaved ? "secondary" : "primary"}
					isPending={connection.isPending}
					onPress={submitForm}
				/>
			</Section>
			<LeaveGuard
				isEnabled={isDirty && !isClosing}
				title="Discard this change?"
				message="What you typed has not been saved."
			/>
		</>
	);
}
