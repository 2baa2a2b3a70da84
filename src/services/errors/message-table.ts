/** Values that a user-facing message includes. They never hold document text, a query or a key. */
export type ErrorParams = Record<string, string | number>;

/** Maps each error code to a sentence in the user's words. */
export type MessageTable = Record<string, string | ((params: ErrorParams) => string)>;
