import type { ReactNode } from "react";
import { FormattedRuns } from "@/components/history/formatted-runs";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { TextRun } from "@/src/documents/schema/footnote";

/** Shows the formatting that the plain text field cannot. */
export function FootnotePreview({ runs }: { runs: TextRun[] }): ReactNode {
	return (
		<Section label="Preview">
			<Card>
				<Text variant="excerpt">
					<FormattedRuns runs={runs} />
				</Text>
			</Card>
		</Section>
	);
}
