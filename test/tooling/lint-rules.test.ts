import { createLintBatch } from "./lint-batch";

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
	"nearby",
	"ai",
	"research",
	"speech",
	"sync",
	"session",
	"actions",
	"device",
];

const { addSource, lintSources } = createLintBatch();

beforeAll(lintSources);

function testRejected(path, source, expectedMessage) {
	const getMessages = addSource(path, source);
	test(`${path} cannot contain ${JSON.stringify(source)}`, () => {
		expect(getMessages()).toContain(expectedMessage);
	});
}

function testAllowed(path, source, unexpectedMessage) {
	const getMessages = addSource(path, source);
	test(`${path} may contain ${JSON.stringify(source)}`, () => {
		expect(getMessages()).not.toContain(unexpectedMessage);
	});
}

function createImport(moduleName) {
	return `import { value } from "${moduleName}";`;
}

describe.each([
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
])("an API that Hermes lacks", (source) =>
	testRejected("src/vault/example.ts", source, HERMES_MESSAGE),
);

describe.each([
	["src/vault/example.ts", "Object.values(rows).map(getName);"],
	["src/vault/example.ts", "[...rowsById.values()].map(getName);"],
	["src/vault/example.ts", "throwIfAborted(signal);"],
	["src/vault/example.ts", "result.reason;"],
	["src/vault/example.ts", "/a\\/v/gu.test(text);"],
	["webviews/example.ts", "items.toSorted();"],
	["dev/example.ts", "crypto.randomUUID();"],
])("the limits of the Hermes rule", (path, source) => testAllowed(path, source, HERMES_MESSAGE));

describe.each([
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
])("network access outside the gateway", (path, source) =>
	testRejected(path, source, NETWORK_MESSAGE),
);

describe.each([
	["src/network/example.ts", 'import axios from "axios"; services.httpTransport(url, init);'],
	["src/device/http-transport.ts", 'import { fetch } from "expo/fetch"; fetch(url);'],
])("network access in the gateway", (path, source) => testAllowed(path, source, NETWORK_MESSAGE));

describe.each(LAYERS.slice(1).map((layer, index) => [LAYERS[index], layer]))(
	"src/%s is below src/%s",
	(lowerLayer, upperLayer) => {
		const upwardImport = createImport(`@/src/${upperLayer}/module`);
		const downwardImport = createImport(`@/src/${lowerLayer}/module`);
		testRejected(`src/${lowerLayer}/example.ts`, upwardImport, LAYER_MESSAGE);
		testAllowed(`src/${upperLayer}/example.ts`, downwardImport, LAYER_MESSAGE);
	},
);

describe.each([
	["src/device/example.ts", "@/components/root", LAYER_MESSAGE],
	["src/actions/example.ts", "@/dev/fakes/database", LAYER_MESSAGE],
	["components/example.tsx", "@/dev/fakes/database", "must not import dev/ or test/"],
	["index.tsx", "./test/support/vault", "must not import dev/ or test/"],
	["components/example.tsx", "@/src/device/files", "Only index.tsx imports"],
	["components/example.tsx", "lucide-react-native", "Import lucide-react-native/icons"],
	["src/vault/example.ts", "react-native", "only src/device/ may import"],
	["src/vault/example.ts", "expo-crypto", "only src/device/ may import"],
])("a restricted import", (path, moduleName, expectedMessage) =>
	testRejected(path, createImport(moduleName), expectedMessage),
);

describe.each(["__DEV__", 'Platform.OS === "web"'])("a branch for the preview", (condition) =>
	testRejected("components/example.tsx", `if (${condition}) run();`, "must not branch"),
);
