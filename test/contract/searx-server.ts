import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { waitUntil } from "../support/wait-until";

/** Debian's packages are visible only to the system interpreter. */
const PYTHON_PATH = "/usr/bin/python3";

async function findFreePort() {
	const server = createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address() as AddressInfo;
	await once(server.close(), "close");
	return port;
}

/** Starts searx on loopback. It needs Debian's `searx` package. */
export async function startSearxServer() {
	const directory = mkdtempSync(join(tmpdir(), "carrel-searx-"));
	const port = await findFreePort();
	execFileSync(PYTHON_PATH, [join(__dirname, "write-searx-settings.py"), directory, String(port)]);
	const child = spawn(PYTHON_PATH, ["-m", "searx.webapp"], {
		env: { ...process.env, SEARX_SETTINGS_PATH: join(directory, "settings.yml") },
		stdio: ["ignore", "ignore", "pipe"],
	});
	const errorOutput = text(child.stderr);
	const url = `http://127.0.0.1:${port}`;
	await waitUntil(async () => {
		if (child.exitCode !== null) throw new Error(`searx exited: ${await errorOutput}`);
		return fetch(`${url}/config`).then(
			({ ok }) => ok,
			() => false,
		);
	});
	return {
		url,
		stopServer: async () => {
			child.kill();
			await once(child, "exit");
			rmSync(directory, { recursive: true });
		},
	};
}
