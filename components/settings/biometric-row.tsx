import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { BIOMETRIC_LABELS } from "@/components/vault/biometric-labels";
import { BiometricSwitch } from "@/components/vault/biometric-switch";
import { useBiometricStatus } from "@/components/vault/use-biometric-status";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { setBiometricUnlock } from "@/src/actions/vault";
import { hasErrorCode } from "@/src/services/app-error";

export function BiometricRow(): ReactNode {
	const vault = useVault();
	const { value: status, reloadValue } = useBiometricStatus();
	const [isPermissionDenied, setIsPermissionDenied] = useState(false);

	const update = useAction(async (isEnabled: boolean) => {
		setIsPermissionDenied(false);
		await setBiometricUnlock(vault, isEnabled).catch((error) => {
			if (!hasErrorCode(error, "permissionDenied")) throw error;
			setIsPermissionDenied(true);
		});
		reloadValue();
	});
	const settingsLink = useAction(async () => {
		await vault.services.systemUi.openSettings();
		setIsPermissionDenied(false);
	});

	if (!status?.kind) {
		return (
			<ListRow
				icon={FingerprintPattern}
				title="Quick unlock"
				description={
					status ? "Needs a face or fingerprint that this device lets Carrel use." : "Checking…"
				}
			/>
		);
	}
	return (
		<>
			<BiometricSwitch kind={status.kind} isOn={status.isEnabled} onChange={update.runAction} />
			{isPermissionDenied && (
				<View style={styles.banner}>
					<Banner
						tone="warning"
						icon={TriangleAlert}
						message={`Carrel is not allowed to use ${BIOMETRIC_LABELS[status.kind].name}.`}
						action={{ label: "Open settings", onPress: settingsLink.runAction }}
					/>
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	banner: { paddingBottom: 12 },
});
