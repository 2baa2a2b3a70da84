import { createContext } from "react";

/** While it is true, changes of the store render no consumer. They catch up when it becomes false. */
export const IsStorePausedContext = createContext(false);
