import { createConditions } from "@/dev/fakes/conditions";
import { createMemoryDisk } from "@/dev/fakes/disk";
import { createFakeServices } from "@/dev/fakes/fake-services";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { createObservable } from "@/src/services/observable";
import { addTestCleanup } from "./test-cleanup";
import { createTestCryptography } from "./test-cryptography";

export const PASSPHRASE = "correct horse battery";

export function createTestDevice(overrides = {}) {
	return {
		browser: { openUrl: jest.fn(async (_url, _signal) => undefined) },
		chooseFile: jest.fn(),
		clock: new ManualClock(new Date(2027, 0, 11, 12).getTime()),
		conditions: createConditions(),
		cryptography: createTestCryptography(),
		disk: createMemoryDisk(),
		isAppActive: createObservable(true),
		keyboardShortcuts: { subscribe: () => () => undefined },
		pdfPrinter: { printHtml: jest.fn() },
		receiveFile: jest.fn(),
		systemUi: {
			copyText: jest.fn(async () => undefined),
			enableScreenPrivacy: jest.fn(async () => undefined),
			openSettings: jest.fn(async () => undefined),
			playHaptic: jest.fn(),
		},
		waitForToken: jest.fn(async () => undefined),
		WebViewHost: () => null,
		...overrides,
	};
}

/** Runs a thousandth of the PBKDF2 iterations, which would otherwise dominate every test's time. */
export function createTestServices(device) {
	const services = createFakeServices(device);
	addTestCleanup(services.database.closeConnection);
	const { cryptography } = services;
	const deriveKey = (secret, salt, iterationCount) =>
		cryptography.deriveKey(secret, salt, Math.ceil(iterationCount / 1_000));
	return { ...services, cryptography: { ...cryptography, deriveKey } };
}
