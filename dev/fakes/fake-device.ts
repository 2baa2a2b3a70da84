import type { Browser } from "@/src/services/browser";
import type { Clock } from "@/src/services/clock";
import type { Cryptography } from "@/src/services/cryptography";
import type { KeyboardShortcuts } from "@/src/services/keyboard-shortcuts";
import type { AcceptSocket } from "@/src/services/local-network";
import type { Observable } from "@/src/services/observable";
import type { PdfPrinter } from "@/src/services/pdf-printer";
import type { SystemUi } from "@/src/services/services";
import type { WebViewHost } from "@/src/services/webview-host";
import type { Conditions } from "./conditions";
import type { Disk } from "./disk";
import type { FileChooser } from "./document-picker";
import type { ReceiveFile } from "./share-sheet";
import type { FakeSyncProvider } from "./sync-directory";

/** A device's endpoint on an in-process network. */
export interface NetworkNode {
	readonly deviceName: string;
	readonly hostname: string;
	/** By hostname. Nodes that share this map can reach each other. */
	readonly servers: Map<string, { name: string; acceptSocket: AcceptSocket }>;
}

/** The parts of the fake device that differ between the browser preview and Jest. */
export interface FakeDevice extends FileChooser {
	readonly browser: Browser;
	readonly clock: Clock;
	readonly conditions: Conditions;
	/** Defaults to Web Crypto. */
	readonly cryptography?: Cryptography;
	readonly disk: Disk;
	/** Replaces the sample reply of every model and provider. */
	readonly fixedReply?: string;
	readonly isAppActive: Observable<boolean>;
	/** Without one, the device is alone on its local network. */
	readonly networkNode?: NetworkNode;
	readonly keyboardShortcuts: KeyboardShortcuts;
	readonly pdfPrinter: PdfPrinter;
	readonly receiveFile: ReceiveFile;
	/** Without it, the sync directory is on the device's own `disk`. */
	readonly syncProvider?: FakeSyncProvider;
	readonly systemUi: SystemUi;
	/** Paces the sample model and transcription. In the preview, `modelStall` suspends it. */
	readonly waitForToken: () => Promise<void>;
	readonly WebViewHost: WebViewHost;
}
