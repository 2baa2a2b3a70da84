import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { waitUntil } from "../support/wait-until";

interface LaunchOptions {
	args: string[];
	env?: Record<string, string>;
}

async function findFreePort() {
	const server = createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address() as AddressInfo;
	await once(server.close(), "close");
	return port;
}

/**
 * Runs `command` on loopback and waits until `readinessPath` answers. `prepareLaunch` receives a
 * temporary directory and a free port.
 */
export async function startServerProcess(
	command: string,
	readinessPath: string,
	prepareLaunch: (directory: string, port: number) => LaunchOptions,
) {
	const directory = mkdtempSync(join(tmpdir(), "carrel-contract-"));
	const port = await findFreePort();
	const { args, env } = prepareLaunch(directory, port);
	const child = spawn(command, args, {
		env: { ...process.env, ...env },
		stdio: ["ignore", "ignore", "pipe"],
	});
	await once(child, "spawn");
	const exitEvent = once(child, "exit");
	const errorOutput = text(child.stderr);
	const url = `http://127.0.0.1:${port}`;

	async function stopServer() {
		child.kill();
		await exitEvent;
		rmSync(directory, { recursive: true });
	}

	await waitUntil(async () => {
		if (child.exitCode !== null) throw new Error(`${command} exited: ${await errorOutput}`);
		return fetch(url + readinessPath).then(
			({ ok }) => ok,
			() => false,
		);
	}).catch(async (error) => {
		await stopServer();
		throw error;
	});
	return { url, port, directory, stopServer };
}
