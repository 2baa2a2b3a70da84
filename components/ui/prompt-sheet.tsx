import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import type { FormKey } from "@/src/session/form-drafts";
import { Button, ButtonRow } from "./button";
import { FormField } from "./form-field";
import { Sheet, type SheetControlProps } from "./sheet";

interface PromptSheetProps extends SheetControlProps {
	title: string;
	label: string;
	submitLabel: string;
	initialText?: string;
	/** Its messages are shown to the user. */
	schema: z.ZodString;
	draftKey: FormKey;
	/** The sheet closes when this resolves, and shows the error if it rejects. */
	onSubmit(text: string): Promise<unknown>;
}

/** Asks for one line of text. */
export function PromptSheet(props: PromptSheetProps): ReactNode {
	return (
		<Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} isDismissible={false}>
			<PromptForm {...props} />
		</Sheet>
	);
}

function PromptForm({
	label,
	submitLabel,
	initialText = "",
	schema,
	draftKey,
	onSubmit,
	onClose,
}: PromptSheetProps): ReactNode {
	const form = useForm({
		resolver: zodResolver(z.object({ text: schema })),
		defaultValues: { text: initialText },
	});
	const submission = useAction((text: string) => onSubmit(text).then(onClose), "inline");
	const submitForm = form.handleSubmit(({ text }) => submission.runAction(text));

	useFormDraft({
		...draftKey,
		getUnsavedValues: () => (form.getValues("text") === initialText ? undefined : form.getValues()),
		restoreValues: (values) => form.reset(values),
	});

	return (
		<>
			<FormField
				control={form.control}
				name="text"
				label={label}
				autoFocus
				selectTextOnFocus
				returnKeyType="done"
				errorMessage={submission.errorMessage}
				onSubmitEditing={() => submitForm()}
			/>
			<ButtonRow>
				<Button label="Cancel" variant="secondary" onPress={onClose} />
				<Button label={submitLabel} isPending={submission.isPending} onPress={submitForm} />
			</ButtonRow>
		</>
	);
}
