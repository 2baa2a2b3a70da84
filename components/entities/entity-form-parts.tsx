import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { SwitchRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { ErrorText } from "@/components/ui/text-field";
import type { EntityFormValues } from "@/src/entities/entity-form";
import { listExampleForms } from "@/src/screening/outbound/example-forms";
import { GrowingInput } from "./growing-input";

const MAX_LARGE_NAME_LENGTH = 40;

interface FormPartProps {
	control: Control<EntityFormValues>;
}

export function NameField({
	control,
	autoFocus,
}: FormPartProps & { autoFocus: boolean }): ReactNode {
	const { field, fieldState } = useController({ control, name: "name" });
	return (
		<View>
			<GrowingInput
				ref={field.ref}
				label="Name"
				variant={field.value.length > MAX_LARGE_NAME_LENGTH ? "title" : "largeTitle"}
				maxFontSizeMultiplier={1.3}
				autoFocus={autoFocus}
				autoCapitalize="words"
				autoCorrect={false}
				returnKeyType="done"
				submitBehavior="blurAndSubmit"
				value={field.value}
				onChangeText={field.onChange}
				style={styles.name}
			/>
			<ErrorText message={fieldState.error?.message} />
		</View>
	);
}

export function ProtectionCard({ control }: FormPartProps): ReactNode {
	const { field } = useController({ control, name: "protected" });
	const exampleForms = listExampleForms(useWatch({ control, name: "name" }));
	const isProtected = field.value;
	return (
		<Card style={styles.card}>
			<SwitchRow
				title="Protected"
				description={`${isProtected ? "Kept" : "Turn on to keep it"} out of searches, links and remote AI.`}
				leading={
					isProtected ? (
						<IconTile icon={ShieldCheck} tone="success" />
					) : (
						<IconTile icon={ShieldOff} />
					)
				}
				isOn={isProtected}
				onChange={field.onChange}
			/>
			{isProtected && exampleForms.length > 0 && (
				<Text variant="caption" color="textSecondary" numberOfLines={3} style={styles.examples}>
					Also caught: {exampleForms.join(", ")}
				</Text>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	name: { paddingHorizontal: 6, paddingVertical: 4 },
	card: { paddingVertical: 4, gap: 0 },
	examples: { marginBottom: 12 },
});
