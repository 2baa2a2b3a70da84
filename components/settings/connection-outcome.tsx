import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { AlertText } from "@/components/ui/announced-text";
import { Notice } from "@/components/ui/notice";

interface ConnectionOutcomeProps {
	hasConnected: boolean;
	errorMessage: string | undefined;
}

/** Shows and announces the result of a connection test. It renders nothing before there is one. */
export function ConnectionOutcome({
	hasConnected,
	errorMessage,
}: ConnectionOutcomeProps): ReactNode {
	if (errorMessage) {
		return (
			<Notice tone="error" title="Could not connect">
				<AlertText variant="caption">{errorMessage}</AlertText>
			</Notice>
		);
	}
	if (!hasConnected) return null;
	return (
		<Notice tone="success" icon={CircleCheck} title="Connected">
			<AlertText variant="caption">The service answered and is ready to use.</AlertText>
		</Notice>
	);
}
