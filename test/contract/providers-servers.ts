import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { createRandomModel } from "./providers-model";
import { startServerProcess } from "./server-process";

const MODEL_NAME = "tiny";
/** Ollama ignores `max_completion_tokens`, so the model needs a limit of its own. */
const MODELFILE = "FROM ./model.gguf\nPARAMETER num_thread 1\nPARAMETER num_predict 32\n";

/** Starts llama.cpp's `llama-server` from the PATH, with a random-weight model. */
export function startLlamaServer(extraArguments: string[] = [], modelOptions = {}) {
	return startServerProcess("llama-server", "/health", (directory, port) => {
		const modelPath = join(directory, "model.gguf");
		writeFileSync(modelPath, createRandomModel(modelOptions));
		return {
			args: [
				...["--model", modelPath, "--alias", MODEL_NAME, "--ctx-size", "16384"],
				...["--host", "127.0.0.1", "--port", String(port), "--offline", "--no-ui"],
				...["--parallel", "1", "--threads", "1", "--cache-ram", "0"],
				...extraArguments,
			],
		};
	});
}

/** Starts `ollama` from the PATH, with its cloud features off and a random-weight model. */
export async function startOllamaServer() {
	const server = await startServerProcess("ollama", "/api/version", (directory, port) => ({
		args: ["serve"],
		env: createOllamaEnvironment(directory, port),
	}));
	const { directory, port } = server;
	writeFileSync(join(directory, "model.gguf"), createRandomModel());
	writeFileSync(join(directory, "Modelfile"), MODELFILE);
	try {
		execFileSync("ollama", ["create", MODEL_NAME], {
			cwd: directory,
			env: { ...process.env, ...createOllamaEnvironment(directory, port) },
			stdio: "pipe",
		});
	} catch (error) {
		await server.stopServer();
		throw error;
	}
	return server;
}

function createOllamaEnvironment(directory: string, port: number) {
	return { HOME: directory, OLLAMA_HOST: `127.0.0.1:${port}`, OLLAMA_NO_CLOUD: "1" };
}
