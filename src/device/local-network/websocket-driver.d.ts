/** The part of the library that `websocket-server.ts` uses. It ships no types. */
declare module "websocket-driver" {
	interface ServerDriver {
		readonly io: { on(event: "data", listener: (bytes: Uint8Array) => void): void };
		on(event: "connect" | "close" | "error", listener: () => void): void;
		on(event: "message", listener: (event: { data: Uint8Array | string }) => void): void;
		parse(bytes: Uint8Array | string): void;
		start(): boolean;
		binary(message: Uint8Array): boolean;
		close(): boolean;
	}

	const websocketDriver: { server(options: { maxLength: number }): ServerDriver };
	export = websocketDriver;
}
