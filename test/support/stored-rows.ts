import { corruptCiphertext } from "./test-records";

export async function listStoredIds({ services }) {
	const rows = await services.database.queryRows(
		"SELECT id FROM records UNION ALL SELECT id FROM contents ORDER BY id",
	);
	return rows.map(({ id }) => id);
}

export function corruptContent({ services }, id) {
	return corruptCiphertext(services.database, "contents", id);
}
