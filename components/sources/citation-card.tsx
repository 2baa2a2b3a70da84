import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import type { Source } from "@/src/stores/schemas/source";

const DATE_FORMAT = "d MMMM yyyy";

export function CitationCard({ source }: { source: Source }): ReactNode {
	const { systemUi } = useVault().services;
	const showToast = useShowToast();
	const { title, origin } = source;
	const dates = describeDates(source);
	const copying = useAction(async () => {
		await systemUi.copyText(`${title}. ${dates} ${origin}`.trim());
		showToast({ message: "Citation copied." });
	});
	return (
		<Card>
			<Text variant="overline" color="textSecondary">
				Citation
			</Text>
			<Text selectable variant="headline">
				{title}
			</Text>
			{origin !== "" && (
				<Text selectable variant="code" color="textSecondary">
					{origin}
				</Text>
			)}
			<Text variant="caption" color="textSecondary">
				{dates}
			</Text>
			<ChipGroup>
				<Chip label="Copy citation" icon={Copy} onPress={copying.runAction} />
			</ChipGroup>
		</Card>
	);
}

function describeDates({ publicationDate, importedAt }: Source): string {
	const retrieval = `Retrieved ${format(importedAt, DATE_FORMAT)}.`;
	const date = parseISO(publicationDate);
	return isValid(date) ? `Published ${format(date, DATE_FORMAT)}. ${retrieval}` : retrieval;
}
