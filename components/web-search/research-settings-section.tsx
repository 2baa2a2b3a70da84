import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import ListChecks from "lucide-react-native/icons/list-checks";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useResearchDescription } from "@/components/sync/use-research-description";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-records";
import { updateSettings } from "@/src/actions/settings";

export function ResearchSettingsSection(): ReactNode {
	const vault = useVault();
	const settings = useSettings();
	const description = useResearchDescription("No links or searches in any project");
	const update = useAction((keepResearchLocal: boolean) =>
		updateSettings(vault, { keepResearchLocal }),
	);
	return (
		<Section label="Research">
			<ListGroup>
				<SwitchRow
					icon={ShieldCheck}
					title="Keep research on this device"
					description={description}
					isOn={settings.keepResearchLocal}
					onChange={update.runAction}
				/>
				<ListRow
					icon={Globe}
					title="Search service"
					value={settings.searchServiceUrl ? "Set" : "None"}
					onPress={() => router.push("/settings/search-service")}
				/>
				<ListRow
					icon={ListChecks}
					title="Kept words"
					onPress={() => router.push("/settings/allowed-terms")}
				/>
			</ListGroup>
		</Section>
	);
}
