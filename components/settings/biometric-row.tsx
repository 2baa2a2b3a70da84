import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { BIOMETRIC_LABELS } from "@/components/vault/biometric-labels";
import { BiometricSwitch } from "@/components/vault/biometric-switch";
import { useVault } from "@/contexts/vault-context";
import { useAction } from "@/hooks/use-action";
import { useAsyncValue } from "@/hooks/use-async-value";
import { useObservable } from "@/hooks/use-observable";
import { setBiometricUnlock } from "@/src/actions/vault";
import { hasErrorCode } from "@/src/services/app-error";
import { readBiometricStatus } from "@/src/vault/biometric-key";

export function BiometricRow(): ReactNode {
	const vault = useVault();
	const { services } = vault;
	// The user can enrol a face or fingerprint while the app is in the background.
	const isAppActive = useObservable(services.isAppActive);
	const { value: status, reloadValue } = useAsyncValue(`biometrics/${isAppActive}`, () =>
		readBiometricStatus(services),
	);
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
		await services.systemUi.openSettings();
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
