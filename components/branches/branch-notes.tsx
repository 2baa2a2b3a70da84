import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSheet } from "@/hooks/use-sheet";
import type { BranchContent } from "@/src/stores/schemas/branch";

const NOTE_STAGES = [
	{ stage: "plan", label: "Plan" },
	{ stage: "draft", label: "First draft" },
	{ stage: "critique", label: "Critique" },
] as const;

/** A row that opens the text of the stages before the last. */
export function BranchNotes({
	direction,
	content,
}: {
	direction: string;
	content: BranchContent;
}): ReactNode {
	const sheet = useSheet();
	return (
		<>
			<ListRow
				icon={ListChecks}
				title="Plan and critique"
				description="See how this branch was written"
				onPress={sheet.openSheet}
			/>
			<Sheet title="Plan and critique" isOpen={sheet.isOpen} onClose={sheet.closeSheet}>
				<Note label="Your direction" text={direction} />
				{NOTE_STAGES.map(({ stage, label }) => (
					<Note
						key={stage}
						label={label}
						text={content[stage]}
						isTruncated={content.truncatedStages.includes(stage)}
					/>
				))}
				<Button label="Done" variant="secondary" onPress={sheet.closeSheet} />
			</Sheet>
		</>
	);
}

function Note({
	label,
	text,
	isTruncated,
}: {
	label: string;
	text: string;
	isTruncated?: boolean;
}): ReactNode {
	if (!text) return null;
	return (
		<Section label={label} footnote={isTruncated ? "Cut off at the length limit." : undefined}>
			<Card>
				<Text variant="excerpt">{text}</Text>
			</Card>
		</Section>
	);
}
