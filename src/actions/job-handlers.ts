import type { VaultJobHandler } from "@/src/session/unlocked-vault";

/** Every kind of job. A job whose handler is missing here never runs. */
export const JOB_HANDLERS: readonly VaultJobHandler[] = [];
