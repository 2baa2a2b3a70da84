import type { ReactNode } from "react";
import {
	type Control,
	type FieldPathByValue,
	type FieldValues,
	useController,
} from "react-hook-form";
import { SecretField } from "./secret-field";
import { TextField, type TextFieldProps } from "./text-field";

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
	control: Control<Values>;
	name: FieldPathByValue<Values, string>;
	isSecret?: boolean;
}

/** A text field bound to one value of a react-hook-form form. */
export function FormField<Values extends FieldValues>({
	control,
	name,
	isSecret,
	errorMessage,
	...props
}: FormFieldProps<Values>): ReactNode {
	const { field, fieldState } = useController({ control, name });
	const Field = isSecret ? SecretField : TextField;
	return (
		<Field
			{...props}
			ref={field.ref}
			value={field.value}
			onChangeText={field.onChange}
			onBlur={field.onBlur}
			errorMessage={fieldState.error?.message ?? errorMessage}
		/>
	);
}
