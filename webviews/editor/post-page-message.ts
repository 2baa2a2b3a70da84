import type { PageMessage } from "@/src/editor/protocol";
import { postToHost } from "../bridge";

export const postPageMessage: (message: PageMessage) => void = postToHost;
