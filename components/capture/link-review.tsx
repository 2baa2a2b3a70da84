import ExternalLink from "lucide-react-native/icons/external-link";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { OutboundReview } from "@/components/outbound-review/outbound-review";
import { useOutboundReview } from "@/components/outbound-review/use-outbound-review";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useSession } from "@/contexts/session-context";
import { useVault } from "@/contexts/vault-context";
import { useObservable } from "@/hooks/use-observable";
import { captureLink, deleteLinkRequest, openLink } from "@/src/actions/capture-link";
import { findLinkUrl, getLinkTarget } from "@/src/network/link-address";
import type { ScreenedPayload } from "@/src/screening/screened-payload";
import { getFailureMessage } from "@/src/services/app-error";
import type { LinkRequest } from "@/src/stores/schemas/source";

const FOOTNOTES: Record<LinkRequest["purpose"], string> = {
	capture:
		"The site sees this link and your IP address. Carrel sends no cookies, runs no scripts and checks any address the site points on to.",
	open: "The site sees this link and your IP address. Carrel cannot check or log what the page loads in your browser.",
};

interface LinkReviewProps {
	request: LinkRequest;
	onClose(): void;
}

export function LinkReview({ request, onClose }: LinkReviewProps): ReactNode {
	const session = useSession();
	const vault = useVault();
	const isOnline = useObservable(vault.services.isOnline);
	const { id, projectId, purpose } = request;
	const review = useOutboundReview({
		projectId,
		originalText: request.url,
		draftKey: { ownerId: id, formName: "linkReview" },
	});
	const url = findLinkUrl(review.text, purpose);

	async function sendLink(payload: ScreenedPayload): Promise<void> {
		if (purpose === "capture") return captureLink(vault, request, payload).then(onClose);
		// On iOS, `openLink` resolves only when the user leaves the browser.
		onClose();
		await openLink(session, id, payload);
	}

	return (
		<OutboundReview
			review={review}
			target={getLinkTarget(url ?? request.url, purpose)}
			blockReason={url ? undefined : getFailureMessage({ code: "addressInvalid", params: {} })}
			sendButton={purpose === "open" ? { label: "Open in browser", icon: ExternalLink } : undefined}
			onSend={sendLink}
			onCancel={() => deleteLinkRequest(vault, id).finally(onClose)}
		>
			{url !== undefined && url !== review.outbound.text && (
				<Card>
					<Text variant="overline" color="textSecondary">
						Sent in this form
					</Text>
					<Text variant="code">{url}</Text>
				</Card>
			)}
			{!isOnline && purpose === "capture" && (
				<Banner tone="warning" icon={WifiOff} message="You are offline. This link will wait." />
			)}
			<Section footnote={FOOTNOTES[purpose]} />
		</OutboundReview>
	);
}
