import { z } from "zod";
import { type ErrorCode, isErrorCode } from "@/src/services/app-error";

export const idSchema = z.uuid();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int();

export const countSchema = z.number().int().nonnegative();

export const failureSchema = z.object({
	// A code that this release does not know must not make its record unreadable.
	code: z.custom<ErrorCode>(isErrorCode).catch("unexpected"),
	params: z.record(z.string(), z.union([z.string(), z.number()])),
});
