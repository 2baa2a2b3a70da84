import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { createConditions } from "./conditions";
import { createFakeDatabase } from "./database";
import { createMemoryDisk } from "./disk";
import type { FakeDevice } from "./fake-device";
import { createFakeServices } from "./fake-services";
import { ManualClock } from "./manual-clock";

/** Builds the services of a device without a user interface, for benchmarks and simulations. */
export function createMemoryServices(overrides: Partial<FakeDevice> = {}): Services {
	const conditions = createConditions();
	const ignoreCall = async (): Promise<undefined> => undefined;
	const services = createFakeServices({
		browser: { openUrl: ignoreCall },
		chooseFile: ignoreCall,
		clock: new ManualClock(0),
		conditions,
		disk: createMemoryDisk(),
		isAppActive: createObservable(true),
		keyboardShortcuts: { subscribe: () => () => undefined },
		pdfPrinter: { printHtml: async () => new Uint8Array() },
		receiveFile: ignoreCall,
		systemUi: {
			copyText: ignoreCall,
			enableScreenPrivacy: ignoreCall,
			openSettings: ignoreCall,
			playHaptic: ignoreCall,
		},
		waitForToken: ignoreCall,
		WebViewHost: () => null,
		...overrides,
	});
	// With a disk, the fake database would copy its whole file on each commit.
	return { ...services, database: createFakeDatabase(undefined, conditions) };
}
