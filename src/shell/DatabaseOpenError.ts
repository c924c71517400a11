/** Lets the error boundary tell a database that cannot open from any other render error. */
export class DatabaseOpenError extends Error {}
