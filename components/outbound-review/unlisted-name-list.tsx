import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Chip } from "@/components/ui/chip";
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
	return unlistedNames.map((unlistedName) => (
		<Card key={unlistedName.name}>
			<CardHeader
				icon={Sparkles}
				tone="accent"
				title={unlistedName.name}
				titleVariant="rowTitle"
				subtitle="Not in your knowledge base"
				accessory={
					<Chip
						label="Protect"
						accessibilityLabel={`Protect ${unlistedName.name}`}
						onPress={() => protection.runAction(unlistedName)}
					/>
				}
			/>
		</Card>
	));
}
