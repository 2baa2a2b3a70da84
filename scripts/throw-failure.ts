import { AppError, type Failure } from "@/src/services/app-error";

/** Converts the failure that a flow's state or a record holds to an exception. */
export function throwFailure({ code, params }: Failure): never {
	throw new AppError(code, `the action ended with ${code}`, params);
}
