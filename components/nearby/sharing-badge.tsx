import type { LucideIcon } from "lucide-react-native";
import Radio from "lucide-react-native/icons/radio";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { useSession } from "@/contexts/session-context";
import { useObservable } from "@/hooks/use-observable";
import type { Tone } from "@/theme/colors";

/** Returns `undefined` unless this device is sharing its model. It needs no unlocked vault. */
export function useSharingLabel(): { label: string; tone: Tone; icon: LucideIcon } | undefined {
	const { host } = useSession().resources.nearby;
	const { status } = useObservable(host.state);
	const requestCount = useObservable(host.requestCount);
	if (status !== "listening") return undefined;
	return requestCount > 0
		? { label: "Working for a paired device", tone: "accent", icon: Sparkles }
		: { label: "Sharing this device’s model", tone: "info", icon: Radio };
}

export function SharingBadge(): ReactNode {
	const sharingLabel = useSharingLabel();
	if (!sharingLabel) return null;
	return (
		<View aria-live="polite">
			<Badge {...sharingLabel} />
		</View>
	);
}
