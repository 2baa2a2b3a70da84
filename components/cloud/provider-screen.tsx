import { router } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ScreenHeader } from "@/components/ui/headers";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { LoadBoundary } from "@/components/ui/load-boundary";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useRecords, useSettings } from "@/hooks/use-records";
import { useScreenClosing } from "@/hooks/use-screen-closing";
import { useSheet } from "@/hooks/use-sheet";
import { removeProvider } from "@/src/actions/providers";
import { updateSettings } from "@/src/actions/settings";
import { PROVIDER_APIS } from "@/src/ai/cloud/providers";
import type { ProviderId } from "@/src/services/keychain";
import type { Provider } from "@/src/stores/schemas/provider";
import { ROOT_ID } from "@/src/stores/tables";
import { CredentialsForm } from "./credentials-form";
import { PROVIDER_LABELS } from "./provider-labels";

export function ProviderScreen({ providerId }: { providerId: ProviderId }): ReactNode {
	const providers = useRecords("providers", ROOT_ID);
	const provider = providers.records.find((record) => record.provider === providerId);
	const { isClosing, closeScreen } = useScreenClosing();
	return (
		<Screen>
			<ScreenHeader title={PROVIDER_APIS[providerId].name} />
			<LoadBoundary list={providers} errorTitle="This provider cannot be shown">
				<ScrollArea>
					<Text variant="callout" color="textSecondary">
						{PROVIDER_LABELS[providerId].guidance}
					</Text>
					{provider && <UsageRows provider={provider} />}
					<CredentialsForm providerId={providerId} provider={provider} isClosing={isClosing} />
					{provider && <RemoveRow provider={provider} onRemoved={closeScreen} />}
				</ScrollArea>
			</LoadBoundary>
		</Screen>
	);
}

function UsageRows({
	provider: { provider: providerId, modelName },
}: {
	provider: Provider;
}): ReactNode {
	const vault = useVault();
	const { cloudProviderId } = useSettings();
	const update = useAction((isOn: boolean) =>
		updateSettings(vault, { cloudProviderId: isOn ? providerId : null }),
	);
	return (
		<ListGroup>
			<ListRow
				icon={Sparkles}
				title="Model"
				description={modelName ?? "Not chosen yet"}
				onPress={() => router.push(`/settings/cloud/${providerId}/model`)}
			/>
			<SwitchRow
				icon={Cloud}
				title="Use for cloud runs"
				description={modelName ? undefined : "Choose a model first"}
				isOn={cloudProviderId === providerId}
				isDisabled={!modelName}
				onChange={update.runAction}
			/>
		</ListGroup>
	);
}

function RemoveRow({ provider, onRemoved }: { provider: Provider; onRemoved(): void }): ReactNode {
	const vault = useVault();
	const sheet = useSheet();
	const title = `Remove ${PROVIDER_APIS[provider.provider].name}`;
	return (
		<>
			<ListGroup>
				<ListRow
					icon={Trash}
					title={title}
					isDestructive
					trailing={null}
					onPress={sheet.openSheet}
				/>
			</ListGroup>
			<ConfirmSheet
				isOpen={sheet.isOpen}
				onClose={sheet.closeSheet}
				title={`${title}?`}
				message="Its key and settings are deleted from this device. Your branches stay."
				confirmLabel="Remove"
				isDestructive
				onConfirm={() => removeProvider(vault, provider).then(onRemoved)}
			/>
		</>
	);
}
