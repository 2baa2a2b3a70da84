import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FormField } from "@/components/ui/form-field";
import { Notice } from "@/components/ui/notice";
import type { NewPassphrase } from "@/src/vault/passphrase";
import { StrengthMeter } from "./strength-meter";

/** Render it inside the `FormProvider` of a form that has the `NewPassphrase` fields. */
export function NewPassphraseFields({ label }: { label: string }): ReactNode {
	const { control, setFocus } = useFormContext<NewPassphrase>();
	const passphrase = useWatch({ control, name: "passphrase" });
	return (
		<View style={styles.fields}>
			<FormField
				control={control}
				name="passphrase"
				label={label}
				isSecret
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus("confirmation")}
			/>
			<StrengthMeter passphrase={passphrase} />
			<FormField
				control={control}
				name="confirmation"
				label="Type it again"
				isSecret
				returnKeyType="done"
			/>
		</View>
	);
}

export function LostPassphraseNotice(): ReactNode {
	return (
		<Notice
			tone="warning"
			title="It cannot be reset"
			message="If you lose this passphrase, nobody can recover your work, including us."
		/>
	);
}

const styles = StyleSheet.create({
	fields: { gap: 12 },
});
