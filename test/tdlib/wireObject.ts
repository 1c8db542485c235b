/** A request, reply or update, as it is tagged on the wire. */
export interface WireObject {
  '@type': string;
  '@extra'?: number;
  '@client_id'?: number;
  [field: string]: unknown;
}

/** The type of an object's nested field. */
export const typeAt = (object: WireObject, field: string) =>
  (object[field] as WireObject | undefined)?.['@type'];
