import kotlinLanguage from '@ast-grep/lang-kotlin';
import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { parse as parsePbxproj } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import { parseXml } from '../parseXml';
import { filterFiles, type ProjectFiles } from './projectFiles';

registerDynamicLanguage({ kotlin: kotlinLanguage, swift: swiftLanguage });

const STRINGS_LINE_PATTERN = /^(|\/\*.*\*\/|"[^"]+" = "(?:[^"\\]|\\.)+";)$/;

/** The parser recovers from an error with an ERROR node, or with an empty node for a lost token. */
function findInvalidNode(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return node;
  }
  return node.children().map(findInvalidNode).find(Boolean);
}

function parseSource(language: string, source: string): void {
  const invalidNode = findInvalidNode(parse(language, source).root());
  if (invalidNode) {
    throw new Error(`syntax error on line ${invalidNode.range().start.line + 1}`);
  }
}

function parseStrings(source: string): void {
  const lineIndex = source.split(/\r?\n/).findIndex((line) => !STRINGS_LINE_PATTERN.test(line));
  if (lineIndex !== -1) {
    throw new Error(`syntax error on line ${lineIndex + 1}`);
  }
}

const PARSERS: [RegExp, (source: string) => unknown][] = [
  [/\.swift$/, (source) => parseSource('swift', source)],
  [/\.kt$/, (source) => parseSource('kotlin', source)],
  [/\.(xml|xcscheme|plist|entitlements|xcprivacy)$/, parseXml],
  [/\.(plist|entitlements|xcprivacy)$/, parsePlist],
  [/\.pbxproj$/, parsePbxproj],
  [/\.(json|storekit)$/, JSON.parse],
  [/\.strings$/, parseStrings],
];

/** Finds syntax errors only. Types and names need the platforms' compilers. */
export function checkSyntax(files: ProjectFiles): string[] {
  return PARSERS.flatMap(([pathPattern, parseFile]) =>
    filterFiles(files, pathPattern).flatMap(([path, content]) => {
      try {
        parseFile(content);
        return [];
      } catch (error) {
        return [`${path}: ${String(error)}`];
      }
    }),
  );
}
