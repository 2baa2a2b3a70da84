import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppearanceProvider } from "@/contexts/appearance-context";
import { SessionProvider } from "@/contexts/session-context";
import { ShortcutProvider } from "@/contexts/shortcut-context";
import { ToastProvider } from "@/contexts/toast-context";
import { VaultBoundary } from "@/contexts/vault-context";
import { createStylesHook } from "@/theme/theme";
import { FONT_ASSETS } from "@/theme/typography";
import { BackupFlowsProvider } from "./backup/backup-flows-context";
import { ConverterWebViews } from "./converter-webviews";
import { TextSizeProvider } from "./editor/text-size-context";
import { ErrorBoundary } from "./error-boundary";
import { ImportFlowProvider } from "./import/import-flow-context";
import { StackNavigator } from "./navigation/stack-navigator";
import { TermIndexPreloader } from "./outbound-review/term-index-preloader";
import { VaultGate } from "./vault/vault-gate";

// `VaultGate` hides the splash screen, once the fonts, the theme and the vault's state are loaded.
void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	if (!areFontsLoaded && !fontError) return null;
	return (
		<SessionProvider>
			<AppearanceProvider>
				<RootView>
					<ConverterWebViews />
					<VaultBoundary>
						<TermIndexPreloader />
					</VaultBoundary>
					<ErrorBoundary>
						<BackupFlowsProvider>
							<VaultGate>
								<ImportFlowProvider>
									<StackNavigator />
								</ImportFlowProvider>
							</VaultGate>
						</BackupFlowsProvider>
					</ErrorBoundary>
				</RootView>
			</AppearanceProvider>
		</SessionProvider>
	);
}

function RootView({ children }: PropsWithChildren): ReactNode {
	return (
		<GestureHandlerRootView style={useStyles().root}>
			<KeyboardProvider>
				<ShortcutProvider>
					<TextSizeProvider>
						<ToastProvider>{children}</ToastProvider>
					</TextSizeProvider>
				</ShortcutProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}

const useStyles = createStylesHook((colors) => ({
	root: { flex: 1, backgroundColor: colors.background },
}));
