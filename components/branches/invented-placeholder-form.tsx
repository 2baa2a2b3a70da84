import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { FormField } from "@/components/ui/form-field";
import { Notice } from "@/components/ui/notice";
import { ScreenFooter } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useFormDraft } from "@/hooks/use-form-draft";
import { fillInventedPlaceholders } from "@/src/actions/branches-remote";
import { getProposedStage } from "@/src/ai/pipeline";
import { listInventedPlaceholders } from "@/src/ai/remote/branch-content";
import type { Branch, BranchContent } from "@/src/stores/schemas/branch";
import { DiscardButton } from "./discard-button";

const MAX_SUGGESTION_COUNT = 4;

const formSchema = z.object({
	texts: z.array(z.string().trim().min(1, "Say what this stands for, or keep it as written.")),
});

/** Asks the user what each placeholder that the model invented stands for. */
export function InventedPlaceholderForm({
	branch,
	content,
}: {
	branch: Branch;
	content: BranchContent;
}): ReactNode {
	const vault = useVault();
	const labels = listInventedPlaceholders(content);
	const suggestions = content.remote?.approvedPrompt.placeholders.entries.slice(
		0,
		MAX_SUGGESTION_COUNT,
	);
	const form = useForm({
		resolver: zodResolver(formSchema),
		defaultValues: { texts: labels.map(() => "") },
	});
	const filling = useAction((texts: string[]) => {
		const replacements = new Map(labels.map((label, index) => [label, texts[index] ?? label]));
		return fillInventedPlaceholders(vault, branch.id, replacements);
	});

	useFormDraft({
		ownerId: branch.id,
		formName: "inventedPlaceholders",
		getUnsavedValues: () => form.getValues(),
		restoreValues: (values) => form.reset(values, { keepDefaultValues: true }),
	});

	function setText(index: number, text: string): void {
		form.setValue(`texts.${index}`, text, { shouldValidate: true });
	}

	return (
		<>
			<ScrollArea>
				<Notice
					tone="warning"
					title="The model left a gap"
					message="It wrote a placeholder that stands for nothing you sent. Fill it in before you compare the branch."
				/>
				<Section label="Branch">
					<Card>
						<Text variant="excerpt">{content[getProposedStage(content)]}</Text>
					</Card>
				</Section>
				{labels.map((label, index) => (
					<Section key={label} label={label}>
						<FormField
							control={form.control}
							name={`texts.${index}`}
							label={`Words for ${label}`}
							placeholder="What it stands for"
						/>
						<ChipGroup>
							{suggestions?.map((entry) => (
								<Chip
									key={entry.label}
									label={entry.text}
									onPress={() => setText(index, entry.text)}
								/>
							))}
							<Chip label="Keep as written" onPress={() => setText(index, label)} />
						</ChipGroup>
					</Section>
				))}
			</ScrollArea>
			<ScreenFooter>
				<ButtonRow>
					<DiscardButton branch={branch} />
					<Button
						label="Compare"
						isPending={filling.isPending}
						onPress={form.handleSubmit(({ texts }) => filling.runAction(texts))}
					/>
				</ButtonRow>
			</ScreenFooter>
		</>
	);
}
