/** Something that the operator must put right. The message is one sentence on what to do. */
export class StartupProblem extends Error {}
