import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button, ButtonRow } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { retrySource } from "@/src/actions/capture";
import type { Source } from "@/src/stores/schemas/source";

const formSchema = z.object({ password: z.string().min(1, "Enter the password.") });

interface PasswordSheetProps extends SheetControlProps {
	source: Source;
}

export function PasswordSheet(props: PasswordSheetProps): ReactNode {
	return (
		<Sheet isOpen={props.isOpen} onClose={props.onClose} title="This PDF is protected">
			<PasswordForm {...props} />
		</Sheet>
	);
}

function PasswordForm({ source, onClose }: PasswordSheetProps): ReactNode {
	const vault = useVault();
	const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: "" } });
	const retry = useAction(
		(password: string) => retrySource(vault, source.id, password).then(onClose),
		"inline",
	);
	const submitForm = form.handleSubmit(({ password }) => retry.runAction(password));
	return (
		<>
			<Text variant="callout" color="textSecondary">
				Enter the password for “{source.title}”. It is kept encrypted in your vault, so you only
				need it once.
			</Text>
			<FormField
				control={form.control}
				name="password"
				label="PDF password"
				isSecret
				autoFocus
				returnKeyType="go"
				errorMessage={retry.errorMessage}
				onSubmitEditing={() => submitForm()}
			/>
			<ButtonRow>
				<Button label="Cancel" variant="secondary" onPress={onClose} />
				<Button label="Open PDF" isPending={retry.isPending} onPress={submitForm} />
			</ButtonRow>
		</>
	);
}
