import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Globe from "lucide-react-native/icons/globe";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useState } from "react";
import { OutboundReview } from "@/components/outbound-review/outbound-review";
import { useOutboundReview } from "@/components/outbound-review/use-outbound-review";
import { Banner } from "@/components/ui/banner";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { useShowToast } from "@/contexts/toast-context";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useObservable } from "@/hooks/use-observable";
import { useSettings } from "@/hooks/use-records";
import { copyWebSearch, deleteWebSearch, sendWebSearch } from "@/src/actions/web-search";
import { setSearchPaused } from "@/src/actions/web-search-guard";
import { isResearchKeptLocal } from "@/src/network/channel-policy";
import { findQueryError, normalizeSearchQuery } from "@/src/network/search/search-query";
import { getSearchTarget } from "@/src/network/search/search-target";
import type { ScreenedPayload } from "@/src/screening/screened-payload";
import { getFailureMessage } from "@/src/services/app-error";
import type { Project } from "@/src/stores/schemas/project";
import type { SearchRequest } from "@/src/stores/schemas/search";
import { GuardNotice } from "./guard-notice";
import { SearchPolicyBanner } from "./search-policy-banner";
import { useSearchGuard } from "./use-search-guard";

interface SearchReviewProps {
	project: Project;
	request: SearchRequest;
	onClose(): void;
}

export function SearchReview({ project, request, onClose }: SearchReviewProps): ReactNode {
	const vault = useVault();
	const showToast = useShowToast();
	const settings = useSettings();
	const serviceUrl = settings.searchServiceUrl;
	const review = useOutboundReview({
		projectId: project.id,
		originalText: request.originalQuery,
		initialText: request.query,
		draftKey: { ownerId: request.id, formName: "searchReview" },
		normalizeText: normalizeSearchQuery,
	});
	const guard = useSearchGuard(project.id, review.debouncedText);
	const [hasGuardConsent, setHasGuardConsent] = useState(false);
	const pausing = useAction(() => setSearchPaused(vault, project.id, true));

	function getBlockReason(): string | undefined {
		if (isResearchKeptLocal(settings, project)) return "Web search is off.";
		if (guard.isPaused) return "Resume searching to send.";
		const queryError = findQueryError(review.text);
		if (queryError) return getFailureMessage(queryError);
		return guard.needsConsent && !hasGuardConsent ? "Continue or generalise to send." : undefined;
	}

	async function sendSearch(payload: ScreenedPayload): Promise<void> {
		const search = { requestId: request.id, payload, hasGuardConsent };
		if (serviceUrl) return sendWebSearch(vault, search, serviceUrl);
		await copyWebSearch(vault, search);
		showToast({ message: "Copied. Paste it into your browser." });
		onClose();
	}

	return (
		<OutboundReview
			review={review}
			target={getSearchTarget(serviceUrl)}
			blockReason={getBlockReason()}
			sendButton={serviceUrl ? undefined : { label: "Copy for my browser", icon: Copy }}
			onSend={sendSearch}
			onCancel={() => deleteWebSearch(vault, request.id).finally(onClose)}
		>
			{request.error && (
				<Notice
					tone="error"
					title="The last try did not finish"
					message={getFailureMessage(request.error)}
				/>
			)}
			<SearchPolicyBanner project={project} />
			{guard.hasWarning && !guard.isPaused && (
				<GuardNotice
					guard={guard}
					hasConsent={hasGuardConsent}
					onContinue={() => setHasGuardConsent(true)}
					onPause={pausing.runAction}
					onReplaceQuery={review.replaceText}
				/>
			)}
			<DeliveryNote hasService={serviceUrl !== null} />
		</OutboundReview>
	);
}

function DeliveryNote({ hasService }: { hasService: boolean }): ReactNode {
	const isOnline = useObservable(useVault().services.isOnline);
	if (!hasService) {
		const action = { label: "Set one", onPress: () => router.push("/settings/search-service") };
		return <Banner tone="info" icon={Globe} message="No search service is set." action={action} />;
	}
	if (!isOnline) {
		return (
			<Banner tone="warning" icon={WifiOff} message="You are offline. This search will wait." />
		);
	}
	return (
		<Section footnote="Your search service passes these words on to the search engines it uses." />
	);
}
