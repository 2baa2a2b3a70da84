import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import { SwitchRow } from "@/components/ui/list-row";

export function PrivilegedSwitch(props: {
	isOn: boolean;
	onChange(isOn: boolean): void;
}): ReactNode {
	return (
		<SwitchRow
			{...props}
			title="Privileged"
			description="Never uses a cloud model. This cannot be turned off later."
			leading={<IconTile icon={ShieldCheck} tone="success" />}
		/>
	);
}
