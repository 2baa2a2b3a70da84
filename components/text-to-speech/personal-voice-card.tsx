import Speech from "lucide-react-native/icons/speech";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/use-action";
import type { PersonalVoiceAccess } from "@/src/services/text-to-speech";

interface PersonalVoiceCardProps {
	access: PersonalVoiceAccess;
	onAnswer(): void;
}

/** Renders nothing unless the device supports Personal Voice and the app has no access to it. */
export function PersonalVoiceCard({ access, onAnswer }: PersonalVoiceCardProps): ReactNode {
	const { textToSpeech } = useServices();
	const requestAction = useAction(() => textToSpeech.requestPersonalVoiceAccess().then(onAnswer));
	if (access === "unsupported" || access === "granted") return null;
	return (
		<ListGroup>
			{access === "undetermined" ? (
				<ListRow
					icon={Speech}
					title="Use your Personal Voice"
					description="Hear drafts in the voice you recorded on this device"
					onPress={requestAction.runAction}
				/>
			) : (
				<ListRow
					icon={Speech}
					title="Personal Voice is not allowed"
					description="Allow Carrel in your device’s settings, under Accessibility, then Personal Voice."
				/>
			)}
		</ListGroup>
	);
}
