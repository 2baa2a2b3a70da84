import { IMPORT_CHECKS } from "./import-checks";
import type { LimitCheck } from "./limit-check";
import { LINK_CHECKS } from "./link-checks";
import { REPLY_CHECKS } from "./reply-checks";
import { SOURCE_CHECKS } from "./source-checks";
import { WORD_COUNT_CHECKS } from "./word-count-checks";

export const LIMIT_CHECKS: readonly LimitCheck[] = [
	...WORD_COUNT_CHECKS,
	...IMPORT_CHECKS,
	...SOURCE_CHECKS,
	...LINK_CHECKS,
	...REPLY_CHECKS,
];
