import { Lang, parse } from '@ast-grep/napi';
import { compareValues } from './compareValues';
import { findCaptures, getFile, KOTLIN_DIRECTORY, type ProjectFiles } from './projectFiles';

const SWIFT_PATH = 'ios/SenteiWidget/WidgetTimeline.swift';
const KOTLIN_PATH = `${KOTLIN_DIRECTORY}/widget/WidgetTimeline.kt`;

/** Both widgets read exactly the JSON fields that the TypeScript timeline declares. */
export function checkWidgetFields(files: ProjectFiles): string[] {
  const fieldNames = parse(Lang.TypeScript, getFile(files, 'src/domain/widget/widgetTimeline.ts'))
    .root()
    .findAll({ rule: { kind: 'property_identifier', inside: { kind: 'property_signature' } } })
    .map((node) => node.text());
  const swiftNames = findCaptures(getFile(files, SWIFT_PATH), /^ {2}let (\w+):/gm);
  const kotlinNames = findCaptures(getFile(files, KOTLIN_PATH), /\.(?:get|opt)\w+\("(\w+)"\)/g);

  return [
    ...compareValues(SWIFT_PATH, swiftNames, fieldNames),
    ...compareValues(KOTLIN_PATH, kotlinNames, fieldNames),
  ];
}
