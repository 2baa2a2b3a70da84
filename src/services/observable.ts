export type Unsubscribe = () => void;

export interface ReadonlyObservable<Value> {
	readonly getValue: () => Value;
	readonly subscribe: (listener: () => void) => Unsubscribe;
}

export interface Observable<Value> extends ReadonlyObservable<Value> {
	readonly setValue: (value: Value) => void;
}

/** Creates an in-memory value that notifies its listeners synchronously when it changes. */
export function createObservable<Value>(initialValue: Value): Observable<Value> {
	let currentValue = initialValue;
	const listeners = new Set<() => void>();
	return {
		getValue: () => currentValue,
		setValue: (value) => {
			if (Object.is(value, currentValue)) return;
			currentValue = value;
			for (const listener of [...listeners]) listener();
		},
		subscribe: (listener) => {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}
