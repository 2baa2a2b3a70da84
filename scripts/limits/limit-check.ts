import type { LimitApp } from "./limit-app";

export const SIDES = ["under", "over"] as const;
export type Side = (typeof SIDES)[number];

export interface LimitCheck {
	/** Ends with the unit of `sizes`. */
	readonly name: string;
	/** Literals rather than the app's constants, so that a changed limit fails the check. */
	readonly sizes: Record<Side, number>;
	/** The text by which the message for `sizes.over` must name the limit, if the app refuses it. */
	readonly expectedText?: string;
	/** Returns the content of the file at `LimitApp.inputPath`. */
	createInput?(size: number): string | Uint8Array | Promise<Uint8Array>;
	/** Rejects with an `AppError` if the app refuses, and with any other error if the result is wrong. */
	runAction(app: LimitApp, size: number): Promise<void>;
}
