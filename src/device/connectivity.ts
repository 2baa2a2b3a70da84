import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createObservable, type ReadonlyObservable } from "@/src/services/observable";

/** An unknown state counts as online, and so does a local network without internet access. */
export function observeIsOnline(): ReadonlyObservable<boolean> {
	const isOnline = createObservable(true);
	const applyState = (state: NetworkState): void => isOnline.setValue(state.isConnected ?? true);
	addNetworkStateListener(applyState);
	getNetworkStateAsync().then(applyState, () => undefined);
	return isOnline;
}
