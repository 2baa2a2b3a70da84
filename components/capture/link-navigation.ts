import { router } from "expo-router";
import { startLinkReview } from "@/src/actions/capture-link";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { LinkRequest } from "@/src/stores/schemas/source";

export async function showLinkReview(
	vault: UnlockedVault,
	request: Omit<LinkRequest, "id">,
): Promise<void> {
	router.push(`/links/${await startLinkReview(vault, request)}`);
}
