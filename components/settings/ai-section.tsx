import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { AllowCloudRow } from "@/components/cloud/allow-cloud-row";
import { LocalModelRow } from "@/components/local-model/local-model-row";
import { NearbyRow } from "@/components/nearby/nearby-row";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useRecords, useSettings } from "@/hooks/use-records";
import { updateSettings } from "@/src/actions/settings";
import { PROVIDER_APIS } from "@/src/ai/cloud/providers";
import { ROOT_ID } from "@/src/stores/tables";

export function AiSection(): ReactNode {
	const vault = useVault();
	const { preferOnDevice, cloudProviderId } = useSettings();
	const hasProvider = useRecords("providers", ROOT_ID).records.length > 0;
	const inactiveLabel = hasProvider ? "Not in use" : "None";
	const update = useAction((isOn: boolean) => updateSettings(vault, { preferOnDevice: isOn }));
	return (
		<Section label="Co-author">
			<ListGroup>
				<SwitchRow
					icon={Smartphone}
					title="Prefer on-device"
					description={
						preferOnDevice ? "This device, then nearby, then cloud" : "You choose for each run"
					}
					isOn={preferOnDevice}
					onChange={update.runAction}
				/>
				<LocalModelRow />
				<NearbyRow />
				<AllowCloudRow />
				<ListRow
					icon={KeyRound}
					title="Cloud keys"
					value={cloudProviderId ? PROVIDER_APIS[cloudProviderId].name : inactiveLabel}
					onPress={() => router.push("/settings/cloud")}
				/>
			</ListGroup>
		</Section>
	);
}
