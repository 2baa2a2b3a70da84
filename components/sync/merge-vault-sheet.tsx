import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button, ButtonRow } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Section } from "@/components/ui/section";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { mergeWithVault } from "@/src/actions/sync";
import { getErrorMessage, hasErrorCode } from "@/src/services/app-error";
import type { PickedDirectory } from "@/src/services/sync-directory";

const formSchema = z.object({
	currentPassphrase: z.string().min(1, "Type this device’s passphrase."),
	otherPassphrase: z.string().min(1, "Type the other vault’s passphrase."),
});

interface MergeVaultSheetProps extends SheetControlProps {
	directory: PickedDirectory;
	onPickAnother(): void;
}

export function MergeVaultSheet(props: MergeVaultSheetProps): ReactNode {
	return (
		<Sheet
			isOpen={props.isOpen}
			onClose={props.onClose}
			title="Merge with another vault?"
			isDismissible={false}
		>
			<MergeVaultForm {...props} />
		</Sheet>
	);
}

function MergeVaultForm({ directory, onPickAnother, onClose }: MergeVaultSheetProps): ReactNode {
	const vault = useVault();
	const showToast = useShowToast();
	const form = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: { currentPassphrase: "", otherPassphrase: "" },
	});
	const merge = useAction(async (values: z.infer<typeof formSchema>) => {
		try {
			await mergeWithVault(vault, directory, values.currentPassphrase, values.otherPassphrase);
		} catch (error) {
			if (!hasErrorCode(error, "wrongPassphrase", "lockedOut")) throw error;
			return form.setError("currentPassphrase", { message: getErrorMessage(error) });
		}
		showToast({ message: "The other vault’s passphrase now unlocks this device." });
		onClose();
	}, "inline");
	const submitForm = form.handleSubmit((values) => merge.runAction(values));

	return (
		<>
			<Text variant="callout" color="textSecondary">
				“{directory.name}” already holds a vault. Merging puts the projects of both on every device
				that syncs with it, and its passphrase replaces this device’s. This cannot be undone.
			</Text>
			<Section label="This device">
				<FormField
					control={form.control}
					name="currentPassphrase"
					label="This device’s passphrase"
					isSecret
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("otherPassphrase")}
				/>
			</Section>
			<Section label="Other vault">
				<FormField
					control={form.control}
					name="otherPassphrase"
					label="Other vault’s passphrase"
					isSecret
					returnKeyType="done"
					errorMessage={merge.errorMessage}
					onSubmitEditing={() => submitForm()}
				/>
			</Section>
			<ButtonRow>
				<Button label="Cancel" variant="secondary" onPress={onClose} />
				<Button label="Merge" isPending={merge.isPending} onPress={submitForm} />
			</ButtonRow>
			<Button label="Choose another folder" variant="plain" onPress={onPickAnother} />
		</>
	);
}
