import { router } from "expo-router";
import type { ErrorCode, Failure } from "@/src/services/app-error";
import type { RouteKind } from "@/src/services/model-route";
import type { Project } from "@/src/stores/schemas/project";

const INTERRUPTION_CODES: ErrorCode[] = ["aborted", "vaultLocked", "jobInterrupted"];

export interface SettingsLink {
	readonly label: string;
	onPress(): void;
}

const MODEL_LINK = { label: "Model settings", onPress: () => router.push("/settings/model") };
const NEARBY_LINK = { label: "Nearby devices", onPress: () => router.push("/settings/nearby") };
const CLOUD_LINK = { label: "Cloud settings", onPress: () => router.push("/settings/cloud") };
const PURCHASE_LINK = { label: "Buy Carrel", onPress: () => router.push("/purchase") };

/** True for a failure that no other model would have avoided. */
export function isInterruption({ code }: Failure): boolean {
	return INTERRUPTION_CODES.includes(code);
}

/** Returns the settings that can fix `failure`. A privileged project is never led to the cloud's. */
export function listSettingsLinks(
	failure: Failure,
	modelRoute: RouteKind | null,
	project: Project | undefined,
): SettingsLink[] {
	if (isInterruption(failure)) return [];
	if (failure.code === "purchaseRequired") return [PURCHASE_LINK];
	const cloudLinks = project && !project.privileged ? [CLOUD_LINK] : [];
	if (modelRoute === "cloud") return cloudLinks;
	if (modelRoute === "nearby") return [NEARBY_LINK];
	return modelRoute ? [MODEL_LINK] : [MODEL_LINK, NEARBY_LINK, ...cloudLinks];
}
