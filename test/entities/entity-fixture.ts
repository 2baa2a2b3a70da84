import type { Entity } from "@/src/stores/schemas/entity";

export const PROJECT_ID = "own-project";

export function buildEntity(name: string, overrides: Partial<Entity> = {}): Entity {
	return {
		id: name,
		projectId: PROJECT_ID,
		type: "party",
		name,
		aliases: [],
		protected: true,
		generalisation: "",
		notes: "",
		fields: {},
		...overrides,
	};
}
