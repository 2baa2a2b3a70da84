import { protectUnlistedName } from "@/src/actions/unlisted-names";
import { REGISTERS } from "@/src/entities/registers";
import { REGISTER_IDS } from "@/src/stores/schemas/project";
import { createTestProject } from "../support/test-vault";

const PERSON = { name: "Dana Okafor", kind: "person", count: 1 } as const;
const ORGANISATION = { name: "Ostrava Ltd", kind: "organisation", count: 1 } as const;

test.each(REGISTER_IDS)(
	"protected names get types that the %s register shows",
	async (register) => {
		const { vault, projectId } = await createTestProject({ register });

		await protectUnlistedName(vault, projectId, PERSON);
		await protectUnlistedName(vault, projectId, ORGANISATION);

		const typeIds = REGISTERS[register].entityTypes.map(({ id }) => id);
		const entities = vault.store.getRecords("entities", projectId);
		expect(
			entities.filter((entity) => entity.protected && typeIds.includes(entity.type)),
		).toHaveLength(2);
	},
);

test("an organisation in the clinical register is not generalised as a patient", async () => {
	const { vault, projectId } = await createTestProject({ register: "clinical" });

	await protectUnlistedName(vault, projectId, ORGANISATION);

	expect(vault.store.getRecords("entities", projectId)).toMatchObject([
		{ generalisation: "an organisation" },
	]);
});
