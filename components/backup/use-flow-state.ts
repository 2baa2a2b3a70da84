import { useSyncExternalStore } from "react";
import type { ReadonlyObservable, Unsubscribe } from "@/src/services/observable";
import { formatPercentage } from "./backup-labels";

interface FlowState {
	readonly status: string;
	readonly phase?: string;
	readonly fraction?: number;
}

/** Like `useObservable`, but progress renders once for each percentage, not for each backup item. */
export function useFlowState<State extends FlowState>(state: ReadonlyObservable<State>): State {
	function subscribeToState(listener: () => void): Unsubscribe {
		let previousKey = getRenderKey(state.getValue());
		return state.subscribe(() => {
			const key = getRenderKey(state.getValue());
			if (key !== previousKey) listener();
			previousKey = key;
		});
	}

	return useSyncExternalStore(subscribeToState, state.getValue);
}

function getRenderKey(state: FlowState): FlowState | string {
	const { phase, fraction } = state;
	return fraction === undefined ? state : `${phase}/${formatPercentage(fraction)}`;
}
