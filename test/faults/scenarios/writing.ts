import { BRANCH_SCENARIOS } from "./branches";
import { CONVERSATION_SCENARIOS } from "./conversation";
import { DOCUMENT_SCENARIOS } from "./documents";
import { ENTITY_SCENARIOS } from "./entities";
import { FILE_SCENARIOS } from "./files";
import { MODEL_SCENARIOS } from "./models";
import { SEARCH_SCENARIOS } from "./search";
import { SOURCE_SCENARIOS } from "./sources";
import { SYNC_SCENARIOS } from "./sync";
import { VAULT_SCENARIOS } from "./vault";

/** Every action that writes, with `MARKER` in each text. A new action needs a scenario here. */
export const WRITING_SCENARIOS = [
	...VAULT_SCENARIOS,
	...DOCUMENT_SCENARIOS,
	...ENTITY_SCENARIOS,
	...SOURCE_SCENARIOS,
	...SEARCH_SCENARIOS,
	...MODEL_SCENARIOS,
	...BRANCH_SCENARIOS,
	...CONVERSATION_SCENARIOS,
	...FILE_SCENARIOS,
	...SYNC_SCENARIOS,
];
