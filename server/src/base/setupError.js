/** Something that the host must put right. Its message says how, and is printed with no stack. */
export class SetupError extends Error {}
