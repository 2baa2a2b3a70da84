import { type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

const APP_DELEGATE_EXTENSION = `
extension AppDelegate {
  @objc func application(
    _ application: UIApplication,
    shouldAllowExtensionPointIdentifier identifier: UIApplication.ExtensionPointIdentifier
  ) -> Bool {
    identifier != .keyboard
  }

  override func buildMenu(with builder: UIMenuBuilder) {
    super.buildMenu(with: builder)
    builder.remove(menu: .lookup)
    builder.remove(menu: .share)
    builder.remove(menu: .learn)
    builder.remove(menu: .services)
  }
}
`;

/**
 * Refuses third-party keyboards, which can send keystrokes to their vendor, and removes the menus
 * that pass a selection to the system. `.lookup` holds Look Up, Translate and Search Web. Expo
 * forwards neither method to a module's subscriber.
 */
const withIosPrivacy: ConfigPlugin = (config) =>
	withAppDelegate(config, (appDelegateConfig) => {
		const appDelegate = appDelegateConfig.modResults;
		if (!appDelegate.contents.includes(APP_DELEGATE_EXTENSION)) {
			appDelegate.contents += APP_DELEGATE_EXTENSION;
		}
		return appDelegateConfig;
	});

export default withIosPrivacy;
