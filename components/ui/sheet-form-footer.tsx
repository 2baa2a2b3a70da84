import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { StatusText } from "./announced-text";
import { Button, ButtonRow } from "./button";

export interface SheetFormHandle {
	/** Asks first if there are unsaved changes. */
	requestClose(): void;
}

interface SheetFormFooterProps {
	ref: Ref<SheetFormHandle>;
	hint: string;
	discardQuestion: string;
	isPending: boolean;
	/** `hint` must say why. */
	isSaveDisabled?: boolean;
	hasChanges(): boolean;
	onSave(): void;
	onClose(): void;
}

/** The Cancel and Save buttons of a form in a sheet. */
export function SheetFormFooter({
	ref,
	hint,
	discardQuestion,
	isPending,
	isSaveDisabled,
	hasChanges,
	onSave,
	onClose,
}: SheetFormFooterProps): ReactNode {
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

	function requestClose(): void {
		if (hasChanges()) setIsConfirmingDiscard(true);
		else onClose();
	}

	useImperativeHandle(ref, () => ({ requestClose }));

	return (
		<>
			<StatusText
				variant="caption"
				color={isConfirmingDiscard ? "text" : "textSecondary"}
				isCentered
			>
				{isConfirmingDiscard ? discardQuestion : hint}
			</StatusText>
			{isConfirmingDiscard ? (
				<ButtonRow>
					<Button
						label="Keep editing"
						variant="secondary"
						onPress={() => setIsConfirmingDiscard(false)}
					/>
					<Button label="Discard" variant="destructive" onPress={onClose} />
				</ButtonRow>
			) : (
				<ButtonRow>
					<Button label="Cancel" variant="secondary" onPress={requestClose} />
					<Button label="Save" isDisabled={isSaveDisabled} isPending={isPending} onPress={onSave} />
				</ButtonRow>
			)}
		</>
	);
}
