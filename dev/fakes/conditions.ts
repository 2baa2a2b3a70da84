import { createObservable, type Observable } from "@/src/services/observable";

/** Each device state that the preview's panel and the tests can turn on, with its label. */
export const CONDITION_LABELS = {
	noModel: "No model",
	modelFailure: "Model failure",
	modelStall: "Model stalls",
	offline: "Offline",
	hostUnreachable: "Nearby device away",
	connectionDrop: "Nearby connection drops",
	permissionDenied: "Permission denied",
	phoneCall: "Phone call",
	noBiometrics: "No biometrics",
	notPurchased: "Not purchased",
	noVoices: "No offline voice",
	diskFull: "Disk full",
	volatileDatabase: "Forget changes on reload",
	syncAccessLost: "Sync access lost",
	syncStorageFull: "Sync storage full",
};

export type ConditionName = keyof typeof CONDITION_LABELS;

export interface Conditions {
	readonly activeNames: Observable<readonly ConditionName[]>;
	isActive(name: ConditionName): boolean;
	setActive(name: ConditionName, isActive: boolean): void;
}

export function createConditions(initialNames: readonly ConditionName[] = []): Conditions {
	const activeNames = createObservable(initialNames);
	return {
		activeNames,
		isActive: (name) => activeNames.getValue().includes(name),
		setActive: (name, isActive) => {
			const otherNames = activeNames.getValue().filter((activeName) => activeName !== name);
			activeNames.setValue(isActive ? [...otherNames, name] : otherNames);
		},
	};
}

/** Returns an observable that is true while the condition `name` is not active. */
export function observeIsInactive(
	conditions: Conditions,
	name: ConditionName,
): Observable<boolean> {
	const isInactive = createObservable(!conditions.isActive(name));
	conditions.activeNames.subscribe(() => isInactive.setValue(!conditions.isActive(name)));
	return isInactive;
}
