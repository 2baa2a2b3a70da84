import { v4 as createId } from "uuid";
import { insertRecord, writeContent } from "@/src/stores/changes";

export async function addTestCrossing({ vault, projectId }, payload, fields = {}) {
	const id = createId();
	await vault.store.commitChanges([
		insertRecord("crossings", {
			id,
			projectId,
			direction: "out",
			channel: "search",
			destination: "search.example.org",
			screenResult: "clean",
			preview: payload.slice(0, 200),
			at: vault.services.clock.getTime(),
			...fields,
		}),
		writeContent("crossings", id, { payload }),
	]);
	return id;
}
