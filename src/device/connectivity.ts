import {
	addNetworkStateListener,
	getNetworkStateAsync,
	type NetworkState,
	NetworkStateType,
} from "expo-network";
import { createObservable, type ReadonlyObservable } from "@/src/services/observable";

/** An unknown state counts as online, and so does a local network without internet access. */
export function observeIsOnline(): ReadonlyObservable<boolean> {
	const isOnline = createObservable(true);
	// Android reports a transport that expo-network does not know, such as USB, as disconnected.
	const applyState = ({ type, isConnected = true }: NetworkState): void =>
		isOnline.setValue(isConnected || type === NetworkStateType.UNKNOWN);
	addNetworkStateListener(applyState);
	getNetworkStateAsync().then(applyState, () => undefined);
	return isOnline;
}
