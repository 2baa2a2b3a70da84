import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useAction } from "@/hooks/use-action";
import { Button, ButtonRow } from "./button";
import { Sheet, type SheetControlProps } from "./sheet";
import { Text } from "./text";
import { ErrorText, TextField } from "./text-field";

interface ConfirmSheetProps extends SheetControlProps {
	title: string;
	message: string;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
	isConfirmDisabled?: boolean;
	/** Enables the confirm button only once the user has typed this text. */
	requiredText?: string;
	/** The sheet closes when this resolves, and shows the error if it rejects. */
	onConfirm(): Promise<unknown>;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
	return (
		<Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
			<ConfirmForm {...props} />
		</Sheet>
	);
}

function ConfirmForm({
	message,
	confirmLabel,
	cancelLabel = "Cancel",
	isDestructive,
	isConfirmDisabled,
	requiredText,
	onConfirm,
	onClose,
}: ConfirmSheetProps): ReactNode {
	const [typedText, setTypedText] = useState("");
	const confirmation = useAction(() => onConfirm().then(onClose), "inline");
	const hasRequiredText = normalizeTypedText(typedText) === normalizeTypedText(requiredText ?? "");
	return (
		<>
			<Text variant="callout" color="textSecondary" style={styles.message}>
				{message}
			</Text>
			{requiredText !== undefined && (
				<>
					<Text variant="callout">Type “{requiredText}” to confirm.</Text>
					<TextField
						label="Confirmation"
						placeholder="Type it here"
						hasDictation={false}
						autoCapitalize="none"
						autoCorrect={false}
						value={typedText}
						onChangeText={setTypedText}
					/>
				</>
			)}
			<ErrorText message={confirmation.errorMessage} />
			<ButtonRow>
				<Button label={cancelLabel} variant="secondary" onPress={onClose} />
				<Button
					label={confirmLabel}
					variant={isDestructive ? "destructive" : "primary"}
					isDisabled={isConfirmDisabled || !hasRequiredText}
					isPending={confirmation.isPending}
					onPress={confirmation.runAction}
				/>
			</ButtonRow>
		</>
	);
}

/** Ignores the differences that a phone's keyboard introduces: case, spacing and smart quotes. */
function normalizeTypedText(text: string): string {
	return text
		.normalize("NFKC")
		.toLowerCase()
		.replace(/[‘’“”"]/g, "'")
		.replace(/\s+/g, " ")
		.trim();
}

const styles = StyleSheet.create({
	message: { marginTop: -4, marginBottom: 8 },
});
