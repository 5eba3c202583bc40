/** The ZIP compression method of an entry that is not compressed. */
export const STORE_METHOD = 0;
/** The ZIP compression method of an entry of DEFLATE blocks. */
export const DEFLATE_METHOD = 8;
