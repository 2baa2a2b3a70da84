import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { readBiometricDataKey } from "./biometric-key";

/** Shows the biometric prompt, and tracks when the lock screen may show it without a tap. */
export class BiometricPrompt {
	/** True from launch, and from each time that the user leaves the app, until the next prompt. */
	readonly isDue = createObservable(true);
	private isPrompting = false;

	constructor(private readonly services: Services) {
		services.isAppActive.subscribe(() => {
			// The prompt itself makes the app inactive, which must not cause another prompt.
			if (!services.isAppActive.getValue() && !this.isPrompting) this.isDue.setValue(true);
		});
	}

	async requestDataKey(): Promise<Uint8Array> {
		this.isPrompting = true;
		this.isDue.setValue(false);
		try {
			return await readBiometricDataKey(this.services);
		} finally {
			this.isPrompting = false;
		}
	}
}
