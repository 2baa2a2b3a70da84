import { zodResolver } from "@hookform/resolvers/zod";
import Check from "lucide-react-native/icons/check";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { exportArchive } from "@/src/actions/export";
import type { ExportItem } from "@/src/actions/export-items";
import {
	archivePasswordFormSchema,
	MIN_ARCHIVE_PASSWORD_LENGTH,
} from "@/src/actions/export-password";
import type { ExportAction } from "./use-export-action";

interface ArchiveFormProps {
	item: ExportItem;
	action: ExportAction;
}

/** It keeps no form draft, because an archive's password is never stored. */
export function ArchiveForm({ item, action }: ArchiveFormProps): ReactNode {
	const vault = useVault();
	const form = useForm({
		resolver: zodResolver(archivePasswordFormSchema),
		defaultValues: { password: "", confirmation: "" },
	});
	const isConfirmed = archivePasswordFormSchema.safeParse(
		useWatch({ control: form.control }),
	).success;
	const submitForm = form.handleSubmit(({ password }) =>
		action.runAction((signal, onStage) => exportArchive(vault, item, password, signal, onStage)),
	);

	return (
		<>
			<Text variant="callout" color="textSecondary">
				It opens only in Carrel, and only with this password. Use at least{" "}
				{MIN_ARCHIVE_PASSWORD_LENGTH} characters, and not your passphrase.
				{item.confidentialCitationCount > 0 && " Citations of recordings and notes are included."}
			</Text>
			<FormField
				control={form.control}
				name="password"
				label="Archive password"
				isSecret
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("confirmation")}
			/>
			<FormField
				control={form.control}
				name="confirmation"
				label="Type it again"
				secureTextEntry
				autoCapitalize="none"
				autoCorrect={false}
				trailing={isConfirmed && <MatchIndicator />}
				returnKeyType="done"
				onSubmitEditing={() => submitForm()}
			/>
			<ErrorText message={action.errorMessage} />
			<Button label="Encrypt and share" icon={Share} onPress={submitForm} />
		</>
	);
}

function MatchIndicator(): ReactNode {
	return (
		<View accessible role="img" aria-label="The passwords match" style={styles.indicator}>
			<Icon icon={Check} color="success" />
		</View>
	);
}

const styles = StyleSheet.create({
	indicator: { padding: 12 },
});
