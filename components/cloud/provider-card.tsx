import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useSettings } from "@/hooks/use-records";
import { PROVIDER_APIS } from "@/src/ai/cloud/providers";
import type { ProviderId } from "@/src/services/keychain";
import type { Provider } from "@/src/stores/schemas/provider";
import { PROVIDER_LABELS } from "./provider-labels";

interface ProviderCardProps {
	providerId: ProviderId;
	provider: Provider | undefined;
}

export function ProviderCard({ providerId, provider }: ProviderCardProps): ReactNode {
	const { icon, summary } = PROVIDER_LABELS[providerId];
	return (
		<Card onPress={() => router.push(`/settings/cloud/${providerId}`)}>
			<View style={styles.row}>
				<IconTile icon={icon} />
				<View style={styles.titles}>
					<Text variant="headline">{PROVIDER_APIS[providerId].name}</Text>
					<Text variant="caption" color="textSecondary" numberOfLines={2}>
						{provider?.modelName ?? summary}
					</Text>
				</View>
				{provider && <StatusBadge provider={provider} />}
				<Icon icon={ChevronRight} size={18} color="textSecondary" />
			</View>
		</Card>
	);
}

function StatusBadge({ provider }: { provider: Provider }): ReactNode {
	const { allowCloud, cloudProviderId } = useSettings();
	if (!provider.modelName) return <Badge label="No model" tone="warning" />;
	if (provider.provider !== cloudProviderId) return <Badge label="Ready" />;
	return allowCloud ? (
		<Badge label="In use" tone="success" icon={Check} />
	) : (
		<Badge label="Cloud off" />
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 4 },
	titles: { flex: 1, marginLeft: 8 },
});
