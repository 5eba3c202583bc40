// From the dBASE III table format.
export const HEADER_BYTES = 32;
export const FIELD_DESCRIPTOR_BYTES = 32;
export const HEADER_TERMINATOR = 0x0d;
/** A record starts with a flag that marks it as deleted or not. */
export const RECORD_FLAG_BYTES = 1;
export const SPACE = 0x20;

/** Separates values that are encoded or decoded together. It is the byte 0 in every code page, and ends a value. */
export const VALUE_SEPARATOR = "\0";
