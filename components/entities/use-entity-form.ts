import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "expo-router/react-navigation";
import { type UseFormReturn, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import type { SheetControlProps } from "@/components/ui/sheet";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { useScreenClosing } from "@/hooks/use-screen-closing";
import { useSheet } from "@/hooks/use-sheet";
import { createEntity, updateEntity } from "@/src/actions/entities";
import {
	type EntityFormValues,
	type EntityValues,
	entityFormSchema,
	hasUnsavedChanges,
	normalizeFormValues,
} from "@/src/entities/entity-form";
import { applyEntityEdit, type EntityEdit } from "@/src/entities/entity-merge";
import type { Entity } from "@/src/stores/schemas/entity";
import type { Project } from "@/src/stores/schemas/project";

export interface EntityFormProps {
	project: Project;
	/** Omitted for a new entity. */
	entity?: Entity;
	initialValues: EntityValues;
}

type EntityDraft = { edit: EntityEdit; pendingAlias: string };

interface EntityFormState {
	readonly form: UseFormReturn<EntityFormValues>;
	/** Opens when the user goes back with unsaved changes. */
	readonly unsavedSheet: SheetControlProps;
	/** Leaves the screen once the values are valid and stored. */
	submitForm(): void;
	/** Leaves the screen without saving or asking. */
	closeForm(): void;
}

export function useEntityForm({
	project,
	entity,
	initialValues,
}: EntityFormProps): EntityFormState {
	const vault = useVault();
	const defaultValues = { ...initialValues, pendingAlias: "" };
	const form = useForm<EntityFormValues>({
		resolver: zodResolver(entityFormSchema),
		defaultValues,
	});
	const { isClosing, closeScreen: closeForm } = useScreenClosing();
	const sheet = useSheet();
	const isEdited = useWatch({
		control: form.control,
		compute: (values: EntityFormValues) => hasUnsavedChanges(values, defaultValues),
	});
	const isUnsaved = isEdited && !isClosing;

	const saving = useAction(async (values: EntityValues) => {
		if (entity) await updateEntity(vault, entity.id, { initialValues, values });
		else await createEntity(vault, project.id, values);
		closeForm();
	});
	const saveForm = form.handleSubmit((values) => saving.runAction(normalizeFormValues(values)));

	function createDraft(): EntityDraft {
		const { pendingAlias, ...formValues } = form.getValues();
		const values = normalizeFormValues({ ...formValues, pendingAlias: "" });
		return { edit: { initialValues, values }, pendingAlias };
	}

	/** Sync may have changed the entity since the draft's form opened. */
	function restoreDraft({ edit, pendingAlias }: EntityDraft): void {
		const values = entity ? applyEntityEdit(entity, edit) : edit.values;
		form.reset({ ...values, pendingAlias });
	}

	useFormDraft({
		ownerId: entity?.id ?? project.id,
		formName: "entity",
		getUnsavedValues: () => (isUnsaved ? createDraft() : undefined),
		restoreValues: restoreDraft,
	});

	usePreventRemove(isUnsaved, () => {
		Keyboard.dismiss();
		sheet.openSheet();
	});

	return {
		form,
		unsavedSheet: { isOpen: sheet.isOpen, onClose: sheet.closeSheet },
		submitForm: isUnsaved ? saveForm : closeForm,
		closeForm,
	};
}
