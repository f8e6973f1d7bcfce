/** The `source` of each error that our server sends. A proxy's error can have the same status and fields. */
export const ERROR_SOURCE = "hora-marcada";
