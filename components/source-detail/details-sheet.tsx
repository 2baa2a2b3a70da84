import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, type Ref, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { FormField } from "@/components/ui/form-field";
import { Section } from "@/components/ui/section";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { SheetFormFooter, type SheetFormHandle } from "@/components/ui/sheet-form-footer";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import {
	type SourceDetails,
	sourceDetailsSchema,
	updateSourceDetails,
} from "@/src/actions/sources";
import type { Source } from "@/src/stores/schemas/source";

const FIELDS: { name: keyof SourceDetails; label: string; placeholder: string }[] = [
	{ name: "title", label: "Title", placeholder: "Title" },
	{ name: "author", label: "Author", placeholder: "A person or an organisation" },
	{ name: "publicationDate", label: "Date", placeholder: "A year or a full date" },
	{ name: "reference", label: "Reference", placeholder: "Exhibit, case citation or DOI" },
];

export function DetailsSheet({
	source,
	isOpen,
	onClose,
}: SheetControlProps & { source: Source }): ReactNode {
	const formRef = useRef<SheetFormHandle>(null);
	return (
		<Sheet
			title="Edit details"
			isOpen={isOpen}
			isDismissible={false}
			onClose={() => formRef.current?.requestClose()}
		>
			<DetailsForm ref={formRef} source={source} onClose={onClose} />
		</Sheet>
	);
}

interface DetailsFormProps {
	ref: Ref<SheetFormHandle>;
	source: Source;
	onClose(): void;
}

function DetailsForm({ ref, source, onClose }: DetailsFormProps): ReactNode {
	const vault = useVault();
	const { id, title, author, publicationDate, reference } = source;
	const [defaultValues] = useState({ title, author, publicationDate, reference });
	const form = useForm({ resolver: zodResolver(sourceDetailsSchema), defaultValues });
	const saving = useAction(
		(details: SourceDetails) => updateSourceDetails(vault, id, pickEdits(details)).then(onClose),
		"inline",
	);
	const submitForm = form.handleSubmit((details) => saving.runAction(details));

	/** Omits the unedited fields, which sync may have changed since the form opened. */
	function pickEdits(details: SourceDetails): Partial<SourceDetails> {
		const editedFields = FIELDS.filter(({ name }) => details[name] !== defaultValues[name]);
		return Object.fromEntries(editedFields.map(({ name }) => [name, details[name]]));
	}

	function hasChanges(): boolean {
		return Object.keys(pickEdits(form.getValues())).length > 0;
	}

	useFormDraft({
		ownerId: id,
		formName: "sourceDetails",
		getUnsavedValues: () => (hasChanges() ? pickEdits(form.getValues()) : undefined),
		restoreValues: (edits) => form.reset({ ...defaultValues, ...edits }),
	});

	return (
		<>
			{FIELDS.map((field) => (
				<Section key={field.name} label={field.label}>
					<FormField control={form.control} {...field} />
				</Section>
			))}
			<ErrorText message={saving.errorMessage} />
			<SheetFormFooter
				ref={ref}
				hint="Citations of this source change to match."
				discardQuestion="Discard your changes to these details?"
				isPending={saving.isPending}
				hasChanges={hasChanges}
				onSave={submitForm}
				onClose={onClose}
			/>
		</>
	);
}
