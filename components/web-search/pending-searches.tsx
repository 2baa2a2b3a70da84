import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeader } from "@/components/ui/card-header";
import { SwipeRow } from "@/components/ui/swipe-row";
import { UnreadableBanner } from "@/components/ui/unreadable-banner";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { useRecords } from "@/hooks/use-records";
import { deleteWebSearch } from "@/src/actions/web-search";
import { getFailureMessage } from "@/src/services/app-error";
import type { SearchRequest } from "@/src/stores/schemas/search";

/** The project's searches that have no results yet. */
export function PendingSearches({ projectId }: { projectId: string }): ReactNode {
	const isOnline = useObservable(useVault().services.isOnline);
	const { records, unreadableCount } = useRecords("searchRequests", projectId);
	const requests = records.filter(({ state }) => state !== "done").reverse();
	return (
		<>
			<UnreadableBanner count={unreadableCount} />
			{requests.map((request) => (
				<RequestRow key={request.id} request={request} isOnline={isOnline} />
			))}
		</>
	);
}

interface RequestProps {
	request: SearchRequest;
	isOnline: boolean;
}

function RequestRow({ request, isOnline }: RequestProps): ReactNode {
	const vault = useVault();
	const deletion = useAction(() => deleteWebSearch(vault, request.id));
	const title = request.query || "New search";
	return (
		<SwipeRow
			title={title}
			actions={[{ label: "Delete", icon: Trash, isDestructive: true, onPress: deletion.runAction }]}
			onPress={() => router.push(`/searches/${request.id}`)}
		>
			<Card>
				<CardHeader
					icon={Search}
					title={title}
					titleVariant="rowTitle"
					subtitle={request.error ? getFailureMessage(request.error) : "Web search"}
					accessory={<RequestBadge request={request} isOnline={isOnline} />}
				/>
			</Card>
		</SwipeRow>
	);
}

function RequestBadge({ request, isOnline }: RequestProps): ReactNode {
	if (request.state === "draft") return <Badge label="Not sent" />;
	if (request.state === "failed") return <Badge label="Review" tone="error" />;
	return isOnline ? <Badge label="Searching" tone="accent" /> : <Badge label="Queued" />;
}
