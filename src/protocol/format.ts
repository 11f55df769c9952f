/** The format of the records that this release writes: on the device, in a backup and in sync. */
export const FORMAT = 3;

/** A call names the device's format here, and a reply the server's. A call without it is in format 1. */
export const FORMAT_HEADER = 'pasture-format';
