import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

const HERMES_MESSAGE = "Hermes does not implement";
const NETWORK_MESSAGE = "Only src/network/ may use the network";
const LAYER_MESSAGE = "Import only from lower layers";

const LAYERS = [
	"services",
	"vault",
	"documents",
	"stores",
	"jobs",
	"editor",
	"entities",
	"screening",
	"network",
	"ai",
	"research",
	"session",
	"actions",
	"device",
];

const projectDirectory = mkdtempSync(join(tmpdir(), "carrel-lint-"));

beforeAll(() => {
	for (const path of ["biome.json", ".gitignore", "lint"]) {
		cpSync(path, join(projectDirectory, path), { recursive: true });
	}
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function lintSource(path, source) {
	mkdirSync(dirname(join(projectDirectory, path)), { recursive: true });
	writeFileSync(join(projectDirectory, path), source);
	const { stdout, stderr } = spawnSync(
		process.execPath,
		[require.resolve("@biomejs/biome/bin/biome"), "lint", "--colors=off", path],
		{ cwd: projectDirectory, encoding: "utf8" },
	);
	const output = stdout + stderr;
	if (!output.includes("Checked 1 file")) throw new Error(`Biome did not lint ${path}: ${output}`);
	return output;
}

test.each([
	"items.toSorted();",
	"items?.toSorted(compare);",
	"/[a-z]/gv.test(text);",
	'new RegExp(pattern, "v");',
	"new Intl.Segmenter();",
	"new Intl.RelativeTimeFormat();",
	"new Intl.ListFormat();",
	"new Intl.PluralRules();",
	"Object.groupBy(items, getKey);",
	"Map.groupBy(items, getKey);",
	"rowsById.values().map(getName);",
	"text\n.matchAll(pattern)\n.toArray();",
	"Iterator.from(items);",
	"Uint8Array.fromBase64(text);",
	"crypto.randomUUID();",
	"globalThis.crypto.subtle;",
	"WebAssembly.instantiate(bytes);",
	"signal.reason;",
	"request.signal?.reason;",
	"signal.throwIfAborted();",
])("shipped code cannot use an API that Hermes lacks: %j", (source) => {
	expect(lintSource("src/vault/example.ts", source)).toContain(HERMES_MESSAGE);
});

test.each([
	["src/vault/example.ts", "Object.values(rows).map(getName);"],
	["src/vault/example.ts", "[...rowsById.values()].map(getName);"],
	["src/vault/example.ts", "throwIfAborted(signal);"],
	["src/vault/example.ts", "result.reason;"],
	["src/vault/example.ts", "/a\\/v/gu.test(text);"],
	["webviews/example.ts", "items.toSorted();"],
	["dev/example.ts", "crypto.randomUUID();"],
])("the Hermes rule allows %s to contain %j", (path, source) => {
	expect(lintSource(path, source)).not.toContain(HERMES_MESSAGE);
});

test.each([
	["src/ai/example.ts", "fetch(url);"],
	["src/ai/example.ts", "globalThis.fetch(url);"],
	["src/ai/example.ts", 'import axios from "axios";'],
	["src/ai/example.ts", 'await import("axios");'],
	["src/device/example.ts", 'import { fetch as send } from "expo/fetch";'],
	["components/example.tsx", "new XMLHttpRequest();"],
	["webviews/example.ts", "new WebSocket(url);"],
	["hooks/example.ts", "services.httpTransport(url, init);"],
	["hooks/example.ts", "const { httpTransport } = services; httpTransport(url, init);"],
	["hooks/example.ts", "const { httpTransport: send } = services;"],
])("%s cannot reach the network with %j", (path, source) => {
	expect(lintSource(path, source)).toContain(NETWORK_MESSAGE);
});

test.each([
	["src/network/example.ts", 'import axios from "axios"; services.httpTransport(url, init);'],
	["src/device/http-transport.ts", 'import { fetch } from "expo/fetch"; fetch(url);'],
])("%s may use the network", (path, source) => {
	expect(lintSource(path, source)).not.toContain(NETWORK_MESSAGE);
});

describe.each(LAYERS.slice(1).map((layer, index) => [LAYERS[index], layer]))(
	"src/%s is below src/%s",
	(lowerLayer, upperLayer) => {
		test("an upward import is an error", () => {
			const source = `import { value } from "@/src/${upperLayer}/module";`;
			expect(lintSource(`src/${lowerLayer}/example.ts`, source)).toContain(LAYER_MESSAGE);
		});

		test("a downward import is allowed", () => {
			const source = `import { value } from "@/src/${lowerLayer}/module";`;
			expect(lintSource(`src/${upperLayer}/example.ts`, source)).not.toContain(LAYER_MESSAGE);
		});
	},
);

test.each([
	["src/device/example.ts", "@/components/root", LAYER_MESSAGE],
	["src/actions/example.ts", "@/dev/fakes/database", LAYER_MESSAGE],
	["components/example.tsx", "@/dev/fakes/database", "must not import dev/ or test/"],
	["index.tsx", "./test/support/vault", "must not import dev/ or test/"],
	["components/example.tsx", "@/src/device/files", "Only index.tsx imports"],
	["components/example.tsx", "lucide-react-native", "Import lucide-react-native/icons"],
	["src/vault/example.ts", "react-native", "only src/device/ may import"],
	["src/vault/example.ts", "expo-crypto", "only src/device/ may import"],
])("%s cannot import %s", (path, moduleName, expectedMessage) => {
	expect(lintSource(path, `import { value } from "${moduleName}";`)).toContain(expectedMessage);
});

test.each(["__DEV__", 'Platform.OS === "web"'])("shipped code cannot branch on %s", (condition) => {
	expect(lintSource("components/example.tsx", `if (${condition}) run();`)).toContain(
		"must not branch",
	);
});
