import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import type { Source } from "@/src/stores/schemas/source";

const DATE_FORMAT = "d MMMM yyyy";

export function CitationCard({ source, onEdit }: { source: Source; onEdit(): void }): ReactNode {
	const { systemUi } = useVault().services;
	const showToast = useShowToast();
	const { title, author, reference, origin } = source;
	const byline = [author, reference].filter(Boolean).join(" · ");
	const dates = describeDates(source);
	const copying = useAction(async () => {
		const details = [author, title, reference].filter(Boolean).join(", ");
		await systemUi.copyText(`${details}. ${dates} ${origin}`.trim());
		showToast({ message: "Citation copied." });
	});
	return (
		<Card>
			<Text variant="overline" color="textSecondary">
				Citation
			</Text>
			<Text variant="headline">{title}</Text>
			{byline !== "" && <Text variant="callout">{byline}</Text>}
			{origin !== "" && (
				<Text variant="code" color="textSecondary">
					{origin}
				</Text>
			)}
			<Text variant="caption" color="textSecondary">
				{dates}
			</Text>
			<ChipGroup>
				<Chip label="Edit details" icon={Pencil} onPress={onEdit} />
				<Chip label="Copy citation" icon={Copy} onPress={copying.runAction} />
			</ChipGroup>
		</Card>
	);
}

function describeDates({ publicationDate, importedAt }: Source): string {
	const retrieval = `Retrieved ${format(importedAt, DATE_FORMAT)}.`;
	if (publicationDate === "") return retrieval;
	// A year alone also parses, and must not become 1 January.
	const date = parseISO(/^\d{4}-\d\d-\d\d/.exec(publicationDate)?.[0] ?? "");
	return `Published ${isValid(date) ? format(date, DATE_FORMAT) : publicationDate}. ${retrieval}`;
}
