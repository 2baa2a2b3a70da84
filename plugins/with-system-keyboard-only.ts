import { type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

const APP_DELEGATE_EXTENSION = `
extension AppDelegate {
  @objc func application(
    _ application: UIApplication,
    shouldAllowExtensionPointIdentifier identifier: UIApplication.ExtensionPointIdentifier
  ) -> Bool {
    identifier != .keyboard
  }
}
`;

/**
 * Refuses third-party keyboards on iOS, which can send keystrokes to their vendor. Expo does not
 * forward this delegate method to a module's subscriber.
 */
const withSystemKeyboardOnly: ConfigPlugin = (config) =>
	withAppDelegate(config, (appDelegateConfig) => {
		const appDelegate = appDelegateConfig.modResults;
		if (!appDelegate.contents.includes(APP_DELEGATE_EXTENSION)) {
			appDelegate.contents += APP_DELEGATE_EXTENSION;
		}
		return appDelegateConfig;
	});

export default withSystemKeyboardOnly;
