import { DeviceEventEmitter } from "react-native";

export const nativeTcpSockets = {
	addListener: jest.fn(),
	removeListeners: jest.fn(),
	listen: jest.fn((id, { host, port }) => {
		const connection = { localAddress: host, localPort: port || 50_000, localFamily: "IPv4" };
		DeviceEventEmitter.emit("listening", { id, connection });
	}),
	close: jest.fn(),
	destroy: jest.fn(),
	end: jest.fn(),
	setNoDelay: jest.fn(),
	write: jest.fn(),
};

export const nativeZeroconf = {
	checkLocalNetworkAccess: jest.fn(async () => "granted"),
	registerService: jest.fn(async (_type, _protocol, _domain, name) => ({ name })),
	unregisterService: jest.fn(async () => null),
	scan: jest.fn(),
	stop: jest.fn(),
};
