import type { ReactNode } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { RadioRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { type EntityType, REGISTERS } from "@/src/entities/registers";
import type { RegisterId } from "@/src/stores/schemas/project";
import { getTypeIcon } from "./entity-icons";

interface EntityTypeSheetProps extends SheetControlProps {
	registerId: RegisterId;
	selectedTypeId: string;
	onSelect(entityType: EntityType): void;
}

export function EntityTypeSheet({
	registerId,
	selectedTypeId,
	onSelect,
	...sheet
}: EntityTypeSheetProps): ReactNode {
	return (
		<Sheet {...sheet} title="Change type">
			<Section footnote="Details that the new type does not have are hidden, not deleted.">
				<ListGroup>
					{REGISTERS[registerId].entityTypes.map((entityType) => (
						<RadioRow
							key={entityType.id}
							title={entityType.label}
							icon={getTypeIcon(entityType.id)}
							isSelected={entityType.id === selectedTypeId}
							onPress={() => onSelect(entityType)}
						/>
					))}
				</ListGroup>
			</Section>
		</Sheet>
	);
}

interface UnsavedChangesSheetProps extends SheetControlProps {
	onSave(): void;
	onDiscard(): void;
}

export function UnsavedChangesSheet({
	onSave,
	onDiscard,
	...sheet
}: UnsavedChangesSheetProps): ReactNode {
	function saveChanges(): void {
		sheet.onClose();
		onSave();
	}

	return (
		<Sheet {...sheet} title="Save your changes?">
			<ButtonRow>
				<Button label="Discard" variant="destructive" onPress={onDiscard} />
				<Button label="Save" onPress={saveChanges} />
			</ButtonRow>
			<Button label="Keep editing" variant="plain" onPress={sheet.onClose} />
		</Sheet>
	);
}
