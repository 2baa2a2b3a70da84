import { v4 as createId } from "uuid";
import { checkChannelPolicy, commitOutboundCrossing } from "@/src/network/gateway";
import { getLinkTarget, parseLinkUrl } from "@/src/network/link-address";
import { createSource, formatLinkTitle, updateLinkOrigin } from "@/src/research/source-record";
import { type ScreenedPayload, screenOutboundText } from "@/src/screening/screened-payload";
import { throwIfAborted } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { VaultSession } from "@/src/session/vault-session";
import { deleteRecord, insertRecord, updateRecord } from "@/src/stores/changes";
import type { LinkRequest } from "@/src/stores/schemas/source";
import { queueLink } from "./capture-link-job";

/** Stores a link to review and returns its id. Rejects with `researchKeptLocal` or `addressInvalid`. */
export async function startLinkReview(
	vault: UnlockedVault,
	request: Omit<LinkRequest, "id">,
): Promise<string> {
	await checkChannelPolicy(vault, request.projectId, "fetch");
	const url = parseLinkUrl(request.url, request.purpose);
	// Only a review that was open when the app ended leaves a request behind.
	const staleIds = await vault.store.listRecordIds("linkRequests", request.projectId);
	const id = createId();
	await vault.store.commitChanges([
		...staleIds.map(deleteRecord),
		insertRecord("linkRequests", { ...request, id, url }),
	]);
	return id;
}

export function deleteLinkRequest({ store }: UnlockedVault, requestId: string): Promise<void> {
	return store.commitChanges([deleteRecord(requestId)]);
}

/** Queues a reviewed link and returns its source's id. It is fetched once the device is online. */
export async function captureLink(
	vault: UnlockedVault,
	{ id: requestId, projectId, sourceId: failedSourceId }: LinkRequest,
	{ content: { text, isEdited, keptTermKeys } }: ScreenedPayload,
): Promise<string> {
	await checkChannelPolicy(vault, projectId, "fetch");
	const url = parseLinkUrl(text, "capture");
	const id = failedSourceId ?? createId();
	const fields = { id, projectId, kind: "link", title: formatLinkTitle(url), origin: url } as const;
	await queueLink(vault, id, [
		deleteRecord(requestId),
		failedSourceId
			? updateLinkOrigin(id, url)
			: insertRecord("sources", createSource(vault.services.clock, fields)),
		updateRecord("sources", id, {
			pendingLink: { url, isEdited, keptTermKeys: [...keptTermKeys] },
		}),
	]);
	return id;
}

/** Logs a reviewed link as a Crossing, then shows it in the browser, which a lock closes. */
export async function openLink(
	session: VaultSession,
	requestId: string,
	{ content }: ScreenedPayload,
): Promise<void> {
	const vault = await session.waitUntilUnlocked();
	const lockController = new AbortController();
	const unsubscribe = session.state.subscribe(() => lockController.abort());
	try {
		const url = parseLinkUrl(content.text, "open");
		const payload = await screenOutboundText(vault.store, { ...content, text: url });
		await commitOutboundCrossing(vault, payload, getLinkTarget(url, "open"));
		await deleteLinkRequest(vault, requestId);
		throwIfAborted(lockController.signal);
		await vault.services.browser.openUrl(url, lockController.signal);
	} finally {
		unsubscribe();
	}
}
