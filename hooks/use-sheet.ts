import { useState } from "react";

interface SheetState<Value> {
	readonly isOpen: boolean;
	/** The argument of the last `openSheet`. It is kept while the sheet animates away. */
	readonly value: Value | undefined;
	openSheet(value: Value): void;
	closeSheet(): void;
}

export function useSheet<Value = void>(): SheetState<Value> {
	const [state, setState] = useState<{ isOpen: boolean; value?: Value }>({ isOpen: false });
	return {
		isOpen: state.isOpen,
		value: state.value,
		openSheet: (value) => setState({ isOpen: true, value }),
		closeSheet: () => setState((previous) => ({ ...previous, isOpen: false })),
	};
}
