import { router } from "expo-router";
import Laptop from "lucide-react-native/icons/laptop";
import type { ReactNode } from "react";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { HostCard } from "./host-card";
import { NetworkFailureNotice } from "./network-failure-notice";
import { useHostProbe } from "./use-host-probe";

function openPairingScreen(): void {
	router.push("/settings/nearby-pairing");
}

/** The paired devices whose model this device can use. */
export function HostSection(): ReactNode {
	const { client, store } = useVault().nearby;
	const { hosts } = useObservable(store.pairings);
	const reachability = useObservable(client.reachability);
	const { isProbing, restartProbe } = useHostProbe();

	if (hosts.length === 0) {
		return (
			<Card>
				<CardHeader
					icon={Laptop}
					tone="info"
					title="Use a stronger device"
					subtitle="Your own tablet or computer"
				/>
				<Text variant="callout" color="textSecondary">
					A device with a larger model can run the co-author for this one, over the same Wi-Fi.
				</Text>
				<Button label="Pair a device" onPress={openPairingScreen} />
			</Card>
		);
	}

	const permissionFailure = hosts
		.map(({ id }) => reachability[id]?.failure)
		.find((failure) => failure?.code === "localNetworkDenied");
	return (
		<Section label="Devices you can use">
			{permissionFailure && (
				<NetworkFailureNotice failure={permissionFailure} onRetry={restartProbe} />
			)}
			{hosts.map((host) => (
				<HostCard
					key={host.id}
					host={host}
					reachability={isProbing ? undefined : reachability[host.id]}
				/>
			))}
			<ButtonRow>
				<Button
					label="Check again"
					variant="secondary"
					isPending={isProbing}
					onPress={restartProbe}
				/>
				<Button label="Pair a device" variant="secondary" onPress={openPairingScreen} />
			</ButtonRow>
		</Section>
	);
}
