import { v4 as createId } from "uuid";
import { updateSettings } from "@/src/actions/settings";
import { sendScreenedRequest } from "@/src/network/gateway";
import { screenOutboundText } from "@/src/screening/screened-payload";
import { insertRecord, updateRecord } from "@/src/stores/changes";
import { buildEntity } from "../entities/entity-fixture";

export async function addProtectedEntity({ vault, projectId }, name, overrides = {}) {
	const entity = buildEntity(name, { id: createId(), projectId, ...overrides });
	await vault.store.commitChanges([insertRecord("entities", entity)]);
	return entity;
}

export function screenText({ vault, projectId }, text, overrides = {}) {
	return screenOutboundText(vault.store, {
		projectId,
		text,
		isEdited: false,
		keptTermKeys: [],
		...overrides,
	});
}

export function sendPayload({ vault }, payload, url, overrides = {}) {
	return sendScreenedRequest(vault, payload, {
		channel: "search",
		timeoutMs: 30_000,
		maxResponseByteCount: 1_000,
		buildRequest: (body) => ({ method: "POST", url, body }),
		...overrides,
	});
}

export async function loadCrossings({ vault: { store }, projectId }) {
	const { records } = await store.loadRecords("crossings", projectId);
	return Promise.all(
		records.map(async (record) => ({
			...record,
			...(await store.loadContent("crossings", record.id)),
		})),
	);
}

export function keepVaultResearchLocal({ vault }) {
	return updateSettings(vault, { keepResearchLocal: true });
}

export function keepProjectResearchLocal({ vault, projectId }) {
	return vault.store.commitChanges([
		updateRecord("projects", projectId, { keepResearchLocal: true }),
	]);
}
