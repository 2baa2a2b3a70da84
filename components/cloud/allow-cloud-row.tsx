import Cloud from "lucide-react-native/icons/cloud";
import type { ReactNode } from "react";
import { SwitchRow } from "@/components/ui/list-row";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-records";
import { updateSettings } from "@/src/actions/settings";

export function AllowCloudRow(): ReactNode {
	const vault = useVault();
	const settings = useSettings();
	const update = useAction((allowCloud: boolean) => updateSettings(vault, { allowCloud }));
	return (
		<SwitchRow
			icon={Cloud}
			title="Allow cloud"
			description="Never for privileged projects"
			isOn={settings.allowCloud}
			onChange={update.runAction}
		/>
	);
}
