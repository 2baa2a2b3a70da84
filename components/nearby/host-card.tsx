import Check from "lucide-react-native/icons/check";
import Gauge from "lucide-react-native/icons/gauge";
import Laptop from "lucide-react-native/icons/laptop";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useModelStatus } from "@/components/local-model/use-model-status";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Text } from "@/components/ui/text";
import { getCapabilityScore } from "@/src/ai/local/shared-model";
import type { Reachability } from "@/src/nearby/nearby-client";
import type { PairedHost } from "@/src/nearby/pairing-store";
import { getFailureMessage } from "@/src/services/app-error";
import { DeviceMenu } from "./device-menu";
import { useLastSeenLabel } from "./use-last-seen-label";

interface HostCardProps {
	host: PairedHost;
	/** It is `undefined` while the host is being checked. */
	reachability: Reachability | undefined;
}

export function HostCard({ host, reachability }: HostCardProps): ReactNode {
	const modelStatus = useModelStatus();
	const lastSeenLabel = useLastSeenLabel(host);
	const failure = reachability?.failure;
	const score = host.model?.capabilityScore ?? 0;
	const isStronger = modelStatus !== undefined && score > getCapabilityScore(modelStatus);
	return (
		<Card>
			<CardHeader
				icon={Laptop}
				tone={reachability?.isReachable ? "info" : undefined}
				title={host.name}
				subtitle={host.model?.name ?? "No model"}
				trailing={<DeviceMenu listName="hosts" device={host} />}
			/>
			<View style={styles.badges}>
				<ReachabilityBadge reachability={reachability} />
				{host.model && <Badge label={`Capability ${score}`} icon={Gauge} />}
			</View>
			<Text variant="caption" color="textSecondary">
				{isStronger ? `Stronger than this device\n${lastSeenLabel}` : lastSeenLabel}
			</Text>
			{failure && failure.code !== "localNetworkDenied" && (
				<Text variant="caption">{getFailureMessage(failure)}</Text>
			)}
		</Card>
	);
}

function ReachabilityBadge({ reachability }: Pick<HostCardProps, "reachability">): ReactNode {
	if (!reachability) return <Badge label="Checking…" />;
	if (reachability.isReachable) return <Badge label="Reachable" tone="success" icon={Check} />;
	return <Badge label="Not reachable" tone="warning" />;
}

const styles = StyleSheet.create({
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
