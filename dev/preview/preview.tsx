import { type ReactNode, useState } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { Root } from "@/components/root";
import type { Services } from "@/src/services/services";
import { ColorSchemeContext } from "@/theme/theme";
import type { FakeDevice } from "../fakes/fake-device";
import { createFakeServices } from "../fakes/fake-services";
import { startSampleHost } from "../sample/sample-host";
import { createSampleVault } from "../sample/sample-vault";
import { type Installation, Launcher } from "./launcher";
import { PreviewPanel } from "./preview-panel";

const INSTALLATION_KEY = "installation";

declare global {
	interface Window {
		/** A benchmark sets this before the preview loads. */
		serviceOverrides?: Partial<Services>;
	}
}

/** Offers a fresh install or the sample vault, then runs the app below the preview panel. */
export function Preview({ device }: { device: FakeDevice }): ReactNode {
	const [services] = useState(() => ({
		...createFakeServices(device),
		...window.serviceOverrides,
	}));
	const [sampleHost] = useState(() => startSampleHost(device));
	const [installation, setInstallation] = useState(() => localStorage.getItem(INSTALLATION_KEY));

	async function installApp(newInstallation: Installation): Promise<void> {
		for (const path of await device.disk.listPaths()) await device.disk.deleteFile(path);
		if (newInstallation === "sample") await createSampleVault(device);
		localStorage.setItem(INSTALLATION_KEY, newInstallation);
		setInstallation(newInstallation);
	}

	function resetPreview(): void {
		localStorage.clear();
		location.replace("/");
	}

	return (
		<ColorSchemeContext value={useColorScheme() === "dark" ? "dark" : "light"}>
			{installation ? (
				<View style={styles.fill}>
					<PreviewPanel
						device={device}
						isSampleVault={installation === "sample"}
						pairingOffer={sampleHost.offer}
						onReset={resetPreview}
					/>
					<View style={styles.fill}>
						<Root services={services} />
					</View>
				</View>
			) : (
				<Launcher onInstall={installApp} />
			)}
		</ColorSchemeContext>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" },
});
