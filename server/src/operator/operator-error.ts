/** Something the operator can put right. The command prints the message alone and exits 1. */
export class OperatorError extends Error {}
