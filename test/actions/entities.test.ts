import { updateEntity } from "@/src/actions/entities";
import { updateRecord } from "@/src/stores/changes";
import { insertEntity } from "../support/research-records";
import { createSyncedPair, syncInOrder } from "../support/test-sync";

/** Opens a form on the phone, syncs `remotePatch` from the tablet, then saves `formPatch`. */
async function saveStaleForm(initialFields, remotePatch, formPatch) {
	const { phone, tablet } = await createSyncedPair();
	const entity = await insertEntity(phone, "Ann Reyes", initialFields);
	await syncInOrder(phone, tablet);
	await tablet.vault.store.commitChanges([updateRecord("entities", entity.id, remotePatch)]);
	await syncInOrder(tablet, phone);
	const values = { ...entity, ...formPatch };
	await updateEntity(phone.vault, entity.id, { initialValues: entity, values });
	return phone.vault.store.loadRecord("entities", entity.id);
}

test.each([
	{ protected: true },
	{ aliases: ["Annie"] },
	{ fields: { role: "Night nurse" } },
	{ name: "Ann Okafor" },
	{ notes: "Met in Leeds" },
])("saving a form keeps %j, which arrived while it was open", async (remotePatch) => {
	const formPatch = { generalisation: "a witness" };

	const entity = await saveStaleForm({ protected: false }, remotePatch, formPatch);

	expect(entity).toMatchObject({ ...remotePatch, ...formPatch });
});

test.each([
	[{ aliases: ["Annie"] }, { aliases: ["AR"] }, { aliases: ["Annie", "AR"] }],
	[{ name: "Ann Okafor" }, { name: "Anne Reyes" }, { name: "Anne Reyes", aliases: ["Ann Okafor"] }],
	[
		{ fields: { role: "Nurse" } },
		{ fields: { role: "Aunt" } },
		{ fields: { role: "Aunt; Nurse" } },
	],
	[{ notes: "Remote" }, { notes: "Local" }, { notes: "Local\nRemote" }],
])("%j from sync and %j from the form are both kept", async (remotePatch, formPatch, expected) => {
	expect(await saveStaleForm({}, remotePatch, formPatch)).toMatchObject(expected);
});

test.each([
	["protected", true, false],
	["aliases", ["Annie", "AR"], ["AR"]],
	["fields", { role: "Nurse" }, {}],
	["notes", "Met in Leeds", ""],
])("saving a form removes what the user removed from %s", async (key, initial, edited) => {
	const entity = await saveStaleForm({ [key]: initial }, { name: "Ann Okafor" }, { [key]: edited });

	expect(entity[key]).toEqual(edited);
});
