import { type ReactNode, useState } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { SecretField } from "@/components/ui/secret-field";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";

interface PassphraseSheetProps extends SheetControlProps {
	title: string;
	message: string;
	submitLabel: string;
	/** The sheet closes when this resolves, and shows the error if it rejects. */
	onSubmit(passphrase: string): Promise<void>;
}

export function PassphraseSheet(props: PassphraseSheetProps): ReactNode {
	return (
		<Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} isDismissible={false}>
			<PassphraseForm {...props} />
		</Sheet>
	);
}

function PassphraseForm({
	message,
	submitLabel,
	onSubmit,
	onClose,
}: PassphraseSheetProps): ReactNode {
	const [passphrase, setPassphrase] = useState("");
	const submission = useAction(() => onSubmit(passphrase).then(onClose), "inline");
	return (
		<>
			<Text variant="callout" color="textSecondary">
				{message}
			</Text>
			<SecretField
				label="Passphrase"
				autoFocus
				value={passphrase}
				onChangeText={setPassphrase}
				returnKeyType="go"
				onSubmitEditing={submission.runAction}
				errorMessage={submission.errorMessage}
			/>
			<ButtonRow>
				<Button label="Cancel" variant="secondary" onPress={onClose} />
				<Button
					label={submitLabel}
					isPending={submission.isPending}
					onPress={submission.runAction}
				/>
			</ButtonRow>
		</>
	);
}
