import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { formatCount } from "@/components/ui/format";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSheet } from "@/hooks/use-sheet";
import { formatPlaceholder } from "@/src/screening/placeholders/label-syntax";
import type { Placeholder } from "@/src/stores/schemas/remote-prompt";

/** A row that opens what each placeholder stands for. It renders nothing without any. */
export function PlaceholderSummary({ entries }: { entries: readonly Placeholder[] }): ReactNode {
	const sheet = useSheet();
	if (entries.length === 0) return null;
	return (
		<>
			<ListGroup>
				<ListRow
					leading={<IconTile icon={ShieldCheck} tone="success" />}
					title={formatCount(entries.length, "placeholder")}
					description="Protected words stay on this device"
					onPress={sheet.openSheet}
				/>
			</ListGroup>
			<Sheet title="Placeholders" isOpen={sheet.isOpen} onClose={sheet.closeSheet}>
				<Text variant="callout" color="textSecondary">
					The model sees only the placeholder. Your words are put back on this device as the reply
					arrives.
				</Text>
				<ListGroup>
					{entries.map(({ label, text }) => (
						<ListRow
							key={label}
							title={text}
							trailing={<Badge label={formatPlaceholder(label)} tone="success" />}
						/>
					))}
				</ListGroup>
				<Button label="Done" variant="secondary" onPress={sheet.closeSheet} />
			</Sheet>
		</>
	);
}
