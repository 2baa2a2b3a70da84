import { useSyncExternalStore } from "react";
import type { ReadonlyObservable } from "@/src/services/observable";

export function useObservable<Value>(observable: ReadonlyObservable<Value>): Value {
	return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Renders again only when the selected primitive changes. */
export function useObservableSelector<
	Value,
	Selected extends string | number | boolean | undefined,
>(observable: ReadonlyObservable<Value>, selectValue: (value: Value) => Selected): Selected {
	return useSyncExternalStore(observable.subscribe, () => selectValue(observable.getValue()));
}
