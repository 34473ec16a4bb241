/** A fault that the user can put right. It is printed as one line, without a stack. */
export class PreviewError extends Error {}
