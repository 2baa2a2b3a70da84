import { synchronousCryptography } from "@/dev/fakes/synchronous-cryptography";
import { extendKeyring, parseKeyFile } from "@/src/sync/keyring";
import { PASSPHRASE } from "../support/test-device";

test.each(["kdfSalt", "wrappedKeys"])(
	"a key file whose %s has non-zero padding bits is ignored",
	async (fieldName) => {
		const { keyFile } = await extendKeyring(synchronousCryptography, [], PASSPHRASE);

		const bytes = Buffer.from(JSON.stringify({ ...keyFile, [fieldName]: "AB==" }));

		expect(parseKeyFile(bytes)).toBeUndefined();
	},
);
