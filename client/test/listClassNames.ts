import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import ts from "typescript";

const SOURCE_DIRECTORY = path.join(__dirname, "../src");
const CLASS_LIST_NAME_PATTERN = /class_?names?$/i;

function declaresClassList(node: ts.Node): boolean {
  const isDeclaration =
    ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node);
  return isDeclaration && CLASS_LIST_NAME_PATTERN.test(node.name.getText());
}

function listClassStrings(node: ts.Node, isInClassList: boolean): string[] {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return isInClassList ? [node.text] : [];
  }
  // The strings that a condition compares are not classes.
  const children = ts.isConditionalExpression(node)
    ? [node.whenTrue, node.whenFalse]
    : node.getChildren();
  return children.flatMap((child) =>
    listClassStrings(child, isInClassList || declaresClassList(node)),
  );
}

/** Lists the classes in every prop, property and variable of the app that is named as a class list. */
export function listClassNames(): string[] {
  const classNames = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap((fileName) => {
      const text = readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8");
      return listClassStrings(
        ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true),
        false,
      );
    })
    .flatMap((classList) => classList.match(/\S+/g) ?? []);
  return [...new Set(classNames)];
}
