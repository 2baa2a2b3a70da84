import Zeroconf from "react-native-zeroconf";
import { AppError } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import type { DiscoveredService } from "@/src/services/local-network";
import { waitForDelay } from "../delay";

/** `NSBonjourServices` in app.json declares the same type. */
const SERVICE_TYPE = { type: "carrel", protocol: "tcp" };
const SCAN_DURATION_MS = 2_500;

/** An instance runs one scan, and listens for native events until `removeDeviceListeners`. */
async function runWithZeroconf<Result>(
	runTask: (zeroconf: Zeroconf) => Promise<Result>,
): Promise<Result> {
	const zeroconf = new Zeroconf();
	try {
		return await runTask(zeroconf);
	} finally {
		zeroconf.removeDeviceListeners();
	}
}

/** An unknown result counts as granted, because a denial then fails the connection. */
export async function requestPermission(): Promise<void> {
	const access = await runWithZeroconf((zeroconf) =>
		zeroconf.checkLocalNetworkAccess(SERVICE_TYPE).catch(() => "unknown"),
	);
	if (access === "denied")
		throw new AppError("localNetworkDenied", "local network access is denied");
}

/** Returns IPv4 addresses only, since the server listens on no others. */
export function findServices(clock: Clock): Promise<DiscoveredService[]> {
	return runWithZeroconf(async (zeroconf) => {
		zeroconf.scan(SERVICE_TYPE);
		await waitForDelay(clock, SCAN_DURATION_MS);
		zeroconf.stop();
		// A service that is found and not yet resolved has only a name.
		return Object.values(zeroconf.getServices()).flatMap(({ name, port, ipv4 = [] }) =>
			ipv4.map((hostname) => ({ name, hostname, port })),
		);
	});
}

/** Returns a function that unpublishes the service. Failures are ignored: a typed address still works. */
export function publishService(name: string, port: number): () => void {
	const publishing = runWithZeroconf((zeroconf) =>
		zeroconf.publishService({ ...SERVICE_TYPE, name, port }),
	).catch(() => undefined);

	async function unpublishService(zeroconf: Zeroconf): Promise<void> {
		const service = await publishing;
		if (service) await zeroconf.unpublishService(service.name);
	}

	return () => void runWithZeroconf(unpublishService).catch(() => undefined);
}
