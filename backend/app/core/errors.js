/** A fault that whoever runs the server can mend. The command line prints it without a stack. */
export class SetupError extends Error {}
