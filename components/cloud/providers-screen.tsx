import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { ScreenHeader } from "@/components/ui/headers";
import { ListGroup } from "@/components/ui/list-group";
import { LoadBoundary } from "@/components/ui/load-boundary";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScrollArea } from "@/components/ui/scrolling";
import { Section } from "@/components/ui/section";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useRecords } from "@/hooks/use-records";
import { PROVIDER_IDS } from "@/src/services/keychain";
import type { Provider } from "@/src/stores/schemas/provider";
import { ROOT_ID } from "@/src/stores/tables";
import { AllowCloudRow } from "./allow-cloud-row";
import { ProviderCard } from "./provider-card";

export function ProvidersScreen(): ReactNode {
	const providers = useRecords("providers", ROOT_ID);
	return (
		<Screen>
			<ScreenHeader title="Cloud keys" />
			<LoadBoundary list={providers} errorTitle="Providers cannot be shown">
				<ProviderList {...providers} />
			</LoadBoundary>
		</Screen>
	);
}

interface ProviderListProps {
	records: Provider[];
	unreadableCount: number;
}

function ProviderList({ records, unreadableCount }: ProviderListProps): ReactNode {
	return (
		<ScrollArea>
			<UnreadableBanner count={unreadableCount} />
			<ListGroup>
				<AllowCloudRow />
			</ListGroup>
			<Section
				label="Providers"
				footnote="Carrel uses one at a time, and never switches by itself."
			>
				{PROVIDER_IDS.map((providerId) => (
					<ProviderCard
						key={providerId}
						providerId={providerId}
						provider={records.find(({ provider }) => provider === providerId)}
					/>
				))}
			</Section>
			<Notice
				tone="success"
				icon={ShieldCheck}
				title="Protected names stay here"
				message="A provider sees placeholders such as [Party 1], and you read the exact words before they leave."
			/>
		</ScrollArea>
	);
}
