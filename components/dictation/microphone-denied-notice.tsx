import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/contexts/services-context";
import { getFailureMessage } from "@/src/services/app-error";

export function MicrophoneDeniedNotice(): ReactNode {
	const { systemUi } = useServices();
	return (
		<Notice
			tone="warning"
			icon={MicOff}
			title="The microphone is off for Carrel"
			message={getFailureMessage({ code: "microphoneDenied", params: {} })}
		>
			<ChipGroup>
				<Chip label="Open settings" onPress={() => void systemUi.openSettings()} />
			</ChipGroup>
		</Notice>
	);
}
