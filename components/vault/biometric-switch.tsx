import type { ReactNode } from "react";
import { SwitchRow } from "@/components/ui/list-row";
import type { BiometricKind } from "@/src/services/biometrics";
import { BIOMETRIC_LABELS } from "./biometric-labels";

interface BiometricSwitchProps {
	kind: BiometricKind;
	isOn: boolean;
	onChange(isOn: boolean): void;
}

export function BiometricSwitch({ kind, ...props }: BiometricSwitchProps): ReactNode {
	const { name, icon } = BIOMETRIC_LABELS[kind];
	return (
		<SwitchRow
			{...props}
			icon={icon}
			title={`Unlock with ${name}`}
			description="Your passphrase always works too."
		/>
	);
}
