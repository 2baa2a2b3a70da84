import type { VaultJobHandler } from "@/src/session/unlocked-vault";
import { BRANCH_JOB_HANDLER } from "./branches-job";
import { SOURCE_PROCESSING_HANDLER } from "./capture-job";
import { LINK_FETCH_HANDLER } from "./capture-link-job";
import { PDF_COPY_HANDLER } from "./capture-pdf";
import { RECORDING_HANDLER } from "./capture-recording";
import { ANSWER_JOB_HANDLER } from "./conversation-job";
import { DOCUMENT_DELETION_HANDLER } from "./document-deletion-job";
import { EXTRACTION_HANDLER } from "./extraction-job";
import { PROJECT_DELETION_HANDLER } from "./project-deletion-job";
import { WEB_SEARCH_HANDLER } from "./web-search-job";

/** Every kind of job. A job whose handler is missing here never runs. */
export const JOB_HANDLERS: readonly VaultJobHandler[] = [
	ANSWER_JOB_HANDLER,
	BRANCH_JOB_HANDLER,
	DOCUMENT_DELETION_HANDLER,
	EXTRACTION_HANDLER,
	LINK_FETCH_HANDLER,
	PDF_COPY_HANDLER,
	PROJECT_DELETION_HANDLER,
	RECORDING_HANDLER,
	SOURCE_PROCESSING_HANDLER,
	WEB_SEARCH_HANDLER,
];
