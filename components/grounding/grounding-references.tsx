import { router } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { openSourceLocation } from "@/components/verification/open-source-location";
import { formatReference, removeDuplicateReferences } from "@/src/ai/grounding/references";
import type { GroundingReference, PassageReference } from "@/src/stores/schemas/grounding";

interface GroundingReferencesProps {
	references: readonly GroundingReference[];
	/** True if the user edited the prompt after the references were added to it. */
	isEdited?: boolean;
}

export function openPassage({ citation, match }: PassageReference): void {
	openSourceLocation({ ...citation, sourceTitle: citation.title, match });
}

/** Lists what a prompt included. It renders nothing if that was nothing. */
export function GroundingReferences({ references, isEdited }: GroundingReferencesProps): ReactNode {
	if (references.length === 0) return null;
	const passagesFirst = removeDuplicateReferences(references).sort(
		(first, second) => Number(first.kind === "entity") - Number(second.kind === "entity"),
	);
	return (
		<Section
			label="What it used"
			footnote={
				isEdited ? "You edited the request. Data flow shows exactly what was sent." : undefined
			}
		>
			<ChipGroup>
				{passagesFirst.map((reference) => (
					<Chip
						key={JSON.stringify(reference)}
						label={formatReference(reference)}
						icon={reference.kind === "entity" ? BookUser : FileText}
						onPress={() => openReference(reference)}
					/>
				))}
			</ChipGroup>
		</Section>
	);
}

function openReference(reference: GroundingReference): void {
	if (reference.kind === "entity") router.push(`/entities/${reference.entityId}`);
	else openPassage(reference);
}
