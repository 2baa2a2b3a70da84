import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { Icon } from "@/components/ui/icon";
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
			<CardHeader
				icon={icon}
				title={PROVIDER_APIS[providerId].name}
				subtitle={provider?.modelName ?? summary}
				accessory={provider && <StatusBadge provider={provider} />}
				trailing={!provider && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
			/>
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
