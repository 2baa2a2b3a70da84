import { useEffect, useEffectEvent, useState } from "react";
import { type Failure, toFailure } from "@/src/services/app-error";

interface Outcome<Value> {
	readonly key: string;
	readonly value?: Value;
	readonly failure?: Failure;
}

interface AsyncValue<Value> {
	/** The latest result. While `isLoading`, it belongs to the previous `key`. */
	readonly value: Value | undefined;
	readonly failure: Failure | undefined;
	readonly isLoading: boolean;
	reloadValue(): void;
}

/** Calls `loadValue` on mount and whenever `key` changes. Nothing is cached beyond the component. */
export function useAsyncValue<Value>(
	key: string,
	loadValue: () => Promise<Value>,
): AsyncValue<Value> {
	const [reloadCount, setReloadCount] = useState(0);
	const [outcome, setOutcome] = useState<Outcome<Value>>();
	const loadLatestValue = useEffectEvent(loadValue);
	const requestKey = `${reloadCount}/${key}`;

	useEffect(() => {
		let isCurrent = true;
		loadLatestValue().then(
			(value) => isCurrent && setOutcome({ key: requestKey, value }),
			(error) => isCurrent && setOutcome({ key: requestKey, failure: toFailure(error) }),
		);
		return () => {
			isCurrent = false;
		};
	}, [requestKey]);

	return {
		value: outcome?.value,
		failure: outcome?.failure,
		isLoading: outcome?.key !== requestKey,
		reloadValue: () => setReloadCount((count) => count + 1),
	};
}
