import { createNearby } from "@/src/nearby/nearby";
import type { NearbyHost } from "@/src/nearby/nearby-host";
import { createObservable } from "@/src/services/observable";
import { createConditions, observeIsInactive } from "../fakes/conditions";
import { createWebCryptography } from "../fakes/cryptography";
import { type Disk, listDirectory } from "../fakes/disk";
import type { FakeDevice } from "../fakes/fake-device";
import { createFakeKeychain } from "../fakes/keychain";
import { createFakeLocalNetwork, createPhoneNode } from "../fakes/local-network";
import { createFakeTextGenerator } from "../fakes/text-generator";

const HOST_DIRECTORY = "sample-host";
const MODEL_INFO = { name: "Sample model 14B", contextTokenCount: 8_192, capabilityScore: 90 };

/** Starts a second device on the network of `device`. It runs the real host with sample replies. */
export function startSampleHost(device: FakeDevice): NearbyHost {
	const { clock, conditions, disk, networkNode = createPhoneNode() } = device;
	const generateText = createFakeTextGenerator(device);
	const { host } = createNearby(
		{
			clock,
			cryptography: createWebCryptography(),
			isOnline: createObservable(true),
			keychain: createFakeKeychain(createHostDisk(disk), createConditions()),
			localNetwork: createFakeLocalNetwork({
				conditions: createConditions(),
				isAppActive: observeIsInactive(conditions, "hostUnreachable"),
				networkNode: { ...networkNode, deviceName: "Office Mac", hostname: "192.168.1.40" },
			}),
		},
		{
			loadInfo: async () => MODEL_INFO,
			generateText: (_runId, request) => generateText(request),
			// Sample replies depend on the request alone, so there is no cache.
			clearCache: async () => undefined,
		},
	);
	void host.setSharing(true);
	return host;
}

function createHostDisk(disk: Disk): Disk {
	return {
		listPaths: () => listDirectory(disk, HOST_DIRECTORY),
		readFile: (path) => disk.readFile(`${HOST_DIRECTORY}/${path}`),
		writeFile: (path, bytes) => disk.writeFile(`${HOST_DIRECTORY}/${path}`, bytes),
		deleteFile: (path) => disk.deleteFile(`${HOST_DIRECTORY}/${path}`),
	};
}
