import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/headers";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useSheet } from "@/hooks/use-sheet";
import { getEntityType } from "@/src/entities/entity-types";
import type { EntityType } from "@/src/entities/registers";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { AliasSection } from "./alias-section";
import { DeleteEntitySheet } from "./delete-entity-sheet";
import { DetailsSection } from "./details-section";
import { NameField, ProtectionCard } from "./entity-form-parts";
import { EntityTypeSheet, UnsavedChangesSheet } from "./entity-form-sheets";
import { type EntityFormProps, useEntityForm } from "./use-entity-form";

export function EntityForm(props: EntityFormProps): ReactNode {
	const { project, entity } = props;
	const { form, unsavedSheet, submitForm, closeForm } = useEntityForm(props);
	const { control } = form;
	const entityType = getEntityType(project.register, useWatch({ control, name: "type" }));
	const typeSheet = useSheet();
	const deleteSheet = useSheet();

	/** A change of type can turn protection on, but never off. */
	function changeType({ id, isProtectedByDefault }: EntityType): void {
		if (id !== entityType.id && isProtectedByDefault) form.setValue("protected", true);
		form.setValue("type", id);
		typeSheet.closeSheet();
	}

	return (
		<Screen>
			<ScreenHeader
				title={entityType.label}
				onTitlePress={typeSheet.openSheet}
				trailing={
					<Touchable onPress={submitForm} style={styles.doneButton}>
						<Text variant="button" maxFontSizeMultiplier={1.5}>
							Done
						</Text>
					</Touchable>
				}
			/>
			<ScrollArea contentStyle={styles.content}>
				<NameField control={control} autoFocus={!entity} />
				<ProtectionCard control={control} />
				<AliasSection control={control} />
				<DetailsSection control={control} entityType={entityType} registerId={project.register} />
				{entity && (
					<Button
						label={`Delete ${entityType.label.toLowerCase()}`}
						variant="destructive"
						onPress={deleteSheet.openSheet}
					/>
				)}
			</ScrollArea>
			<EntityTypeSheet
				isOpen={typeSheet.isOpen}
				onClose={typeSheet.closeSheet}
				registerId={project.register}
				selectedTypeId={entityType.id}
				onSelect={changeType}
			/>
			<UnsavedChangesSheet {...unsavedSheet} onSave={submitForm} onDiscard={closeForm} />
			{entity && (
				<DeleteEntitySheet
					entity={entity}
					isOpen={deleteSheet.isOpen}
					onClose={deleteSheet.closeSheet}
					onDeleted={closeForm}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	doneButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: 8 },
	content: { gap: 14 },
});
