import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { startServerProcess } from "./server-process";

/** Debian's packages are visible only to the system interpreter. */
const PYTHON_PATH = "/usr/bin/python3";

/** Starts searx on loopback. It needs Debian's `searx` package. */
export function startSearxServer() {
	return startServerProcess(PYTHON_PATH, "/config", (directory, port) => {
		execFileSync(PYTHON_PATH, [
			join(__dirname, "write-searx-settings.py"),
			directory,
			String(port),
		]);
		return {
			args: ["-m", "searx.webapp"],
			env: { SEARX_SETTINGS_PATH: join(directory, "settings.yml") },
		};
	});
}
