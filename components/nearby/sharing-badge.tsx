import type { LucideIcon } from "lucide-react-native";
import Radio from "lucide-react-native/icons/radio";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { StatusText } from "@/components/ui/announced-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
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
	const { label, tone, icon } = sharingLabel;
	return (
		<Card tone={tone} style={styles.badge}>
			<Icon icon={icon} size={13} color={tone} />
			<StatusText variant="badge" color={tone} style={styles.label}>
				{label}
			</StatusText>
		</Card>
	);
}

const styles = StyleSheet.create({
	badge: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: 6 },
	label: { flexShrink: 1 },
});
