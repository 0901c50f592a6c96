// Parses every Swift and Kotlin file in a directory. It checks syntax only, not names or types.
// Usage: node scripts/checkNativeSyntax.js [DIRECTORY]   (default: modules)
const fs = require("node:fs");
const path = require("node:path");

const kotlin = require("@ast-grep/lang-kotlin");
const swift = require("@ast-grep/lang-swift");
const { parse, registerDynamicLanguage } = require("@ast-grep/napi");

const LANGUAGES_BY_EXTENSION = { ".kt": "kotlin", ".swift": "swift" };

/** Returns the ERROR nodes under `node`, and the empty leaves that stand for missing tokens. */
function findInvalidNodes(node) {
  if (node.kind() === "ERROR" || node.text() === "") return [node];
  return node.children().flatMap(findInvalidNodes);
}

function getSyntaxErrors(filePath) {
  const language = LANGUAGES_BY_EXTENSION[path.extname(filePath)];
  const rootNode = parse(language, fs.readFileSync(filePath, "utf8")).root();
  return findInvalidNodes(rootNode).map((node) => {
    const { line, column } = node.range().start;
    const [firstLine] = node.text().split("\n");
    const cause =
      node.kind() === "ERROR" ? `cannot parse "${firstLine}"` : `missing "${node.kind()}"`;
    return `${filePath}:${line + 1}:${column + 1}: ${cause}`;
  });
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const directory = process.argv[2] ?? path.join(__dirname, "../modules");
if (!fs.statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
  exitWithError(`${directory} is not a directory.`);
}

const filePaths = fs
  .readdirSync(directory, { recursive: true })
  .filter((name) => path.extname(name) in LANGUAGES_BY_EXTENSION)
  .map((name) => path.join(directory, name));
if (filePaths.length === 0) exitWithError(`${directory} contains no Swift or Kotlin file.`);

registerDynamicLanguage({ kotlin, swift });
const syntaxErrors = filePaths.flatMap(getSyntaxErrors);
if (syntaxErrors.length > 0) exitWithError(syntaxErrors.join("\n"));
console.log(`Parsed ${filePaths.length} Swift and Kotlin files without a syntax error.`);
