/** Why a command cannot start, in words for the person who ran it. Printed without a stack. */
export class StartError extends Error {}
