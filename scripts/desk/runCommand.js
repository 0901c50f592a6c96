import path from "node:path";

/** npm runs scripts in the project root and passes the caller's directory as INIT_CWD. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? "", argument);
}

/** Runs the async function `command`, and reports its failure as a message and an exit code. */
export function runCommand(command) {
  command().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
