import { Headers, Request, Response } from "whatwg-fetch";

// axios reads these when it loads, so this module must be imported first.
Object.assign(globalThis, { Headers, Request, Response });
