import { zodResolver } from "@hookform/resolvers/zod";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Button, ButtonRow } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { FormField } from "@/components/ui/form-field";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { ErrorText } from "@/components/ui/text-field";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { adoptProposal, loadMerge } from "@/src/actions/branches-review";
import { type Merge, renumberMarkup } from "@/src/ai/proposal";
import { hasErrorCode } from "@/src/services/app-error";
import type { Branch } from "@/src/stores/schemas/branch";
import { TEXT_STYLES } from "@/theme/typography";
import { useFinishAdoption } from "./editor-navigation";
import { MergeSummary } from "./merge-summary";

const mergeSchema = z.object({ markup: z.string().trim().min(1, "Write the text to adopt.") });

interface MergeFormProps {
	branch: Branch;
	initialMerge: Merge;
}

export function MergeForm({ branch, initialMerge }: MergeFormProps): ReactNode {
	const vault = useVault();
	const finishAdoption = useEffectEvent(useFinishAdoption(branch));
	const [merge, setMerge] = useState(initialMerge);
	const [isAdopted, setIsAdopted] = useState(false);
	const [isEditing, setIsEditing] = useState(!merge.isPassageUnchanged);
	const form = useForm({
		resolver: zodResolver(mergeSchema),
		defaultValues: { markup: merge.markup },
	});
	const markup = useWatch({ control: form.control, name: "markup" });
	const isEdited = markup !== merge.markup;

	async function reloadMerge(): Promise<void> {
		const newMerge = await loadMerge(vault, branch);
		form.setValue("markup", renumberMarkup(form.getValues("markup"), merge, newMerge));
		setMerge(newMerge);
		if (!newMerge.isPassageUnchanged) setIsEditing(true);
	}

	const adoption = useAction(async (values: { markup: string }) => {
		await adoptProposal(vault, branch, { ...merge, ...values }).catch(async (error) => {
			if (hasErrorCode(error, "bodyChanged")) await reloadMerge();
			throw error;
		});
		setIsAdopted(true);
	}, "inline");

	useFormDraft({
		ownerId: branch.id,
		formName: "merge",
		getUnsavedValues: () => (isEdited ? { markup } : undefined),
		restoreValues: (values) => {
			form.reset(values);
			setIsEditing(true);
		},
	});

	// Navigation has to wait for the render that turns `LeaveGuard` off.
	useEffect(() => {
		if (isAdopted) finishAdoption();
	}, [isAdopted]);

	return (
		<>
			<ScrollArea>
				<MergeSummary merge={merge} />
				{isEditing && (
					<Section
						label="Text to adopt"
						footnote="Asterisks mark *italic* and **bold**. [^1] stands for a citation or footnote."
					>
						<FormField
							control={form.control}
							name="markup"
							label="Text to adopt"
							multiline
							style={styles.input}
						/>
						{!markup.includes(merge.passageMarkup) && (
							<ChipGroup>
								<Chip
									label="Add my passage"
									icon={Plus}
									onPress={() => form.setValue("markup", `${merge.passageMarkup}\n\n${markup}`)}
								/>
							</ChipGroup>
						)}
					</Section>
				)}
			</ScrollArea>
			<ScreenFooter>
				<ErrorText message={adoption.errorMessage} />
				<ButtonRow>
					{!isEditing && (
						<Button label="Edit first" variant="secondary" onPress={() => setIsEditing(true)} />
					)}
					<Button
						label="Merge"
						icon={Check}
						isPending={adoption.isPending}
						onPress={form.handleSubmit((values) => adoption.runAction(values))}
					/>
				</ButtonRow>
			</ScreenFooter>
			<LeaveGuard
				isEnabled={isEdited && !isAdopted}
				title="Leave without merging?"
				message="What you typed here will be lost. The branch and your page stay as they are."
				confirmLabel="Leave"
			/>
		</>
	);
}

const styles = StyleSheet.create({
	input: { ...TEXT_STYLES.excerpt, minHeight: 170 },
});
