import type { Preferences } from "@/src/services/services";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { type Disk, readTextFile } from "./disk";

export function createFakePreferences(disk: Disk): Preferences {
	return {
		readPreference: (key) => readTextFile(disk, `preferences/${key}`),
		writePreference: (key, value) => disk.writeFile(`preferences/${key}`, encodeUtf8(value)),
	};
}
