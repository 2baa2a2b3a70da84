import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/use-action";
import { type Failure, getFailureMessage } from "@/src/services/app-error";

interface NetworkFailureNoticeProps {
	failure: Failure;
	onRetry(): void;
}

export function NetworkFailureNotice({ failure, onRetry }: NetworkFailureNoticeProps): ReactNode {
	const { systemUi } = useServices();
	const settings = useAction(() => systemUi.openSettings());
	const isDenied = failure.code === "localNetworkDenied";
	return (
		<Notice
			tone="warning"
			title={isDenied ? "Local network access is off" : "The local network cannot be used"}
			message={getFailureMessage(failure)}
		>
			<ChipGroup>
				{isDenied && <Chip label="Open settings" onPress={settings.runAction} />}
				<Chip label="Try again" onPress={onRetry} />
			</ChipGroup>
		</Notice>
	);
}
