import { type ReactNode, type Ref, useRef } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FormField } from "@/components/ui/form-field";
import { Sheet, type SheetControlProps } from "@/components/ui/sheet";
import { SheetFormFooter, type SheetFormHandle } from "@/components/ui/sheet-form-footer";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { correctTranscript } from "@/src/actions/recordings";

export interface TranscriptPassage {
	readonly segmentIndex: number;
	readonly locator: string;
	readonly text: string;
}

interface CorrectionProps {
	sourceId: string;
	passage: TranscriptPassage;
	onCorrected(): void;
	onClose(): void;
}

export function CorrectionSheet(props: CorrectionProps & SheetControlProps): ReactNode {
	const footerRef = useRef<SheetFormHandle>(null);
	return (
		<Sheet
			title={`Transcript at ${props.passage.locator}`}
			isOpen={props.isOpen}
			isDismissible={false}
			onClose={() => footerRef.current?.requestClose()}
		>
			<CorrectionForm {...props} footerRef={footerRef} />
		</Sheet>
	);
}

function CorrectionForm({
	sourceId,
	passage,
	footerRef,
	onCorrected,
	onClose,
}: CorrectionProps & { footerRef: Ref<SheetFormHandle> }): ReactNode {
	const vault = useVault();
	const form = useForm({ defaultValues: { text: passage.text } });
	const saving = useAction(async () => {
		if (hasChanges()) {
			await correctTranscript(vault, sourceId, passage.segmentIndex, form.getValues("text"));
			onCorrected();
		}
		onClose();
	}, "inline");

	function hasChanges(): boolean {
		return form.getValues("text") !== passage.text;
	}

	useFormDraft({
		ownerId: sourceId,
		formName: `transcript/${passage.segmentIndex}`,
		getUnsavedValues: () => (hasChanges() ? form.getValues() : undefined),
		restoreValues: (values) => form.reset(values),
	});

	return (
		<>
			<FormField
				control={form.control}
				name="text"
				label="What was said"
				multiline
				autoFocus
				style={styles.input}
				errorMessage={saving.errorMessage}
			/>
			<SheetFormFooter
				ref={footerRef}
				hint="Clips already in a draft keep their wording."
				discardQuestion="Discard your correction?"
				isPending={saving.isPending}
				hasChanges={hasChanges}
				onSave={saving.runAction}
				onClose={onClose}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	input: { minHeight: 160, maxHeight: 220 },
});
