import { AppState } from "react-native";
import { createObservable, type ReadonlyObservable } from "@/src/services/observable";

export function observeIsAppActive(): ReadonlyObservable<boolean> {
	const isAppActive = createObservable(AppState.currentState === "active");
	AppState.addEventListener("change", (state) => isAppActive.setValue(state === "active"));
	return isAppActive;
}
