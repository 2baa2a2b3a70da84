import type { Failure } from "@/src/services/app-error";
import type { UnlockedVault } from "./unlocked-vault";

export type LockReason =
	{ type: "launch" | "manual" } | { type: "inactivity"; autoLockMinutes: number };

export type SessionState =
	| { status: "starting" | "uninitialized" }
	/** The stored vault cannot be opened, and has not been changed. */
	| { status: "unavailable"; failure: Failure }
	| { status: "unlocked"; vault: UnlockedVault }
	/** The lock screen is visible, and the screens under it are still storing their text. */
	| { status: "locking"; reason: LockReason; vault: UnlockedVault }
	| { status: "locked"; reason: LockReason };
