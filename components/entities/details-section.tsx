import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { DICTATION_BUTTON_WIDTH } from "@/components/dictation/dictation-input";
import { FormField } from "@/components/ui/form-field";
import { Icon } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { EntityFormValues } from "@/src/entities/entity-form";
import { listHiddenFields } from "@/src/entities/entity-types";
import type { EntityType, FieldDefinition } from "@/src/entities/registers";
import { listDefaultGeneralisations } from "@/src/screening/outbound/generalisations";
import type { RegisterId } from "@/src/stores/schemas/project";
import { GrowingInput } from "./growing-input";

/** The input extends under its label by this much, so that a tap on the label focuses it. */
const LABEL_OVERLAP = 28;

interface DetailsSectionProps {
	control: Control<EntityFormValues>;
	entityType: EntityType;
	registerId: RegisterId;
}

export function DetailsSection({
	control,
	entityType,
	registerId,
}: DetailsSectionProps): ReactNode {
	const [name, fields, isProtected] = useWatch({ control, name: ["name", "fields", "protected"] });
	const [defaultPhrase] = listDefaultGeneralisations({ name, type: entityType.id }, registerId);
	const canGeneralise = isProtected || entityType.defaultGeneralisation !== undefined;
	const footnote = describeFields(entityType.fields, listHiddenFields(entityType, fields));
	return (
		<>
			<Section label="Details" footnote={footnote}>
				<ListGroup>
					{canGeneralise && (
						<DetailField
							control={control}
							name="generalisation"
							label="Generalise as"
							placeholder={defaultPhrase}
						/>
					)}
					{entityType.fields.map(({ id, label, isIdentifying }) => (
						<DetailField
							key={id}
							control={control}
							name={`fields.${id}`}
							label={label}
							marker={isIdentifying && <IdentifyingMarker isProtected={isProtected} />}
						/>
					))}
				</ListGroup>
			</Section>
			<Section label="Notes">
				<FormField
					control={control}
					name="notes"
					label="Notes"
					placeholder="Anything else to remember"
					multiline
				/>
			</Section>
		</>
	);
}

function describeFields(
	shownFields: readonly FieldDefinition[],
	hiddenFields: readonly FieldDefinition[],
): string | undefined {
	const sentences: string[] = [];
	if (hiddenFields.length > 0) {
		sentences.push(`Hidden but kept: ${hiddenFields.map(({ label }) => label).join(", ")}.`);
	}
	if ([...shownFields, ...hiddenFields].some((field) => field.isIdentifying)) {
		sentences.push(
			"While this entry is protected, identifying details are screened like its name.",
		);
	}
	return sentences.join(" ") || undefined;
}

interface DetailFieldProps {
	control: Control<EntityFormValues>;
	name: "generalisation" | `fields.${string}`;
	label: string;
	placeholder?: string;
	marker?: ReactNode;
}

function DetailField({
	control,
	name,
	label,
	placeholder = "Not set",
	marker,
}: DetailFieldProps): ReactNode {
	const { field } = useController({ control, name });
	return (
		<View>
			<View style={styles.labelLine}>
				<Text aria-hidden variant="caption" color="textSecondary" style={styles.label}>
					{label}
				</Text>
				{marker}
			</View>
			<GrowingInput
				label={label}
				placeholder={placeholder}
				autoCapitalize={name === "generalisation" ? "none" : "sentences"}
				value={field.value ?? ""}
				onChangeText={field.onChange}
				style={styles.input}
			/>
		</View>
	);
}

function IdentifyingMarker({ isProtected }: { isProtected: boolean }): ReactNode {
	return (
		<>
			{isProtected && <Icon icon={ShieldCheck} size={13} color="success" />}
			<Text variant="caption" color={isProtected ? "success" : "textSecondary"}>
				Identifying
			</Text>
		</>
	);
}

const styles = StyleSheet.create({
	labelLine: {
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingTop: 11,
		paddingRight: DICTATION_BUTTON_WIDTH,
		marginBottom: -LABEL_OVERLAP,
	},
	label: { flex: 1 },
	input: { paddingTop: LABEL_OVERLAP, paddingBottom: 11 },
});
