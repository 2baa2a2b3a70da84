import type { ResolvedSelection } from "@/src/ai/grounding/selection";

/** Returns questions that the selected material can answer. */
export function suggestQuestions({
	sources,
	entities,
	sourceIds,
	entityIds,
}: ResolvedSelection): string[] {
	const source = sources.find(({ id, state }) => state === "ready" && sourceIds.includes(id));
	const entity = entities.find(({ id }) => entityIds.includes(id));
	return [
		source && `What are the main points of “${source.title}”?`,
		entity && `What do I know about ${entity.name}?`,
		source && "Which dates and deadlines matter?",
	].filter((question) => question !== undefined);
}
