import { parseWebUrl } from "@/src/network/address-policy";
import { DEFAULT_PORT, type SocketAddress } from "@/src/services/local-network";

/** Reads "192.168.1.20" or "studio.local:5000". Returns `undefined` for anything else. */
export function parseSocketAddress(text: string): SocketAddress | undefined {
	const authority = text.trim();
	const url = parseWebUrl(`http://${authority}`);
	if (!url || /[/\\?#]/.test(authority)) return undefined;
	return { hostname: url.hostname, port: Number(url.port) || DEFAULT_PORT };
}

export function formatSocketAddress({ hostname, port }: SocketAddress): string {
	return port === DEFAULT_PORT ? hostname : `${hostname}:${port}`;
}
