import KeyRound from "lucide-react-native/icons/key-round";
import Radio from "lucide-react-native/icons/radio";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useModelStatus } from "@/components/local-model/use-model-status";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { useSheet } from "@/hooks/use-sheet";
import { setModelSharing } from "@/src/actions/nearby";
import type { PairedDevice } from "@/src/nearby/pairing-store";
import { DeviceMenu } from "./device-menu";
import { NetworkFailureNotice } from "./network-failure-notice";
import { PairingCodeSheet } from "./pairing-code-sheet";
import { useLastSeenLabel } from "./use-last-seen-label";

/** The host's settings, and the paired devices that can use this device's model. */
export function SharingSection(): ReactNode {
	const vault = useVault();
	const { host, store } = vault.nearby;
	const { isSharing, clients } = useObservable(store.pairings);
	const state = useObservable(host.state);
	const requestCount = useObservable(host.requestCount);
	const hasModel = useModelStatus()?.activeSource !== undefined;
	const sharing = useAction((isOn: boolean) => setModelSharing(vault, isOn));
	const codeSheet = useSheet();

	function getDescription(): string {
		if (!hasModel) return "Needs an on-device model";
		if (requestCount > 0) return "Working for a paired device…";
		if (state.status === "starting") return "Starting…";
		return state.status === "listening" ? "Ready for paired devices" : "Only with devices you pair";
	}

	function showCode(): void {
		host.offer.openOffer();
		codeSheet.openSheet();
	}

	return (
		<>
			<Section
				label="This device"
				footnote="Sharing carries on while the vault is locked. A phone or tablet shares only while Carrel is open, and keeps its screen on."
			>
				<ListGroup>
					<SwitchRow
						icon={Radio}
						title="Share this device’s model"
						description={getDescription()}
						isOn={isSharing}
						isDisabled={!hasModel && !isSharing}
						onChange={sharing.runAction}
					/>
					{state.status === "listening" && (
						<ListRow icon={KeyRound} title="Show a pairing code" onPress={showCode} />
					)}
				</ListGroup>
				{state.status === "failed" && (
					<NetworkFailureNotice failure={state.failure} onRetry={() => host.enableHost()} />
				)}
			</Section>
			{clients.length > 0 && (
				<Section label="Can use this device">
					<ListGroup>
						{clients.map((client) => (
							<ClientRow key={client.id} client={client} />
						))}
					</ListGroup>
				</Section>
			)}
			<PairingCodeSheet isOpen={codeSheet.isOpen} onClose={codeSheet.closeSheet} />
		</>
	);
}

function ClientRow({ client }: { client: PairedDevice }): ReactNode {
	return (
		<ListRow
			icon={Smartphone}
			title={client.name}
			description={useLastSeenLabel(client)}
			trailing={<DeviceMenu listName="clients" device={client} />}
		/>
	);
}
