/** The payload of each event that the server emits, as a schema of the OpenAPI file. */
export interface ServerEvents {}

/** The `request` and `response` of each event that the app emits. */
export interface ClientEvents {}
