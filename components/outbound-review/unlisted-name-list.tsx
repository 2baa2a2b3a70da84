import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { Chip } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useRecords } from "@/hooks/use-records";
import { protectUnlistedName } from "@/src/actions/unlisted-names";
import { findUnlistedNames, type UnlistedName } from "@/src/entities/unlisted-names";

/** Points out names that screening cannot know about. They do not block sending. */
export function UnlistedNameList({
	projectId,
	text,
}: {
	projectId: string;
	text: string;
}): ReactNode {
	const vault = useVault();
	const { records: entities } = useRecords("entities", projectId);
	const protection = useAction((name: UnlistedName) => protectUnlistedName(vault, projectId, name));
	const unlistedNames = findUnlistedNames(text, entities);
	if (unlistedNames.length === 0) return null;
	return (
		<ListGroup>
			{unlistedNames.map((unlistedName) => (
				<ListRow
					key={unlistedName.name}
					leading={<IconTile icon={Sparkles} tone="accent" />}
					title={unlistedName.name}
					description="Not in your knowledge base"
					trailing={
						<Chip
							label="Protect"
							accessibilityLabel={`Protect ${unlistedName.name}`}
							onPress={() => protection.runAction(unlistedName)}
						/>
					}
				/>
			))}
		</ListGroup>
	);
}
