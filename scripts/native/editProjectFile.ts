import { filterFiles, type ProjectFiles, readProjectFiles } from './projectFiles';

/** For tests: the project, in memory, with one edit to the file whose path ends in `pathSuffix`. */
export function editProjectFile(
  pathSuffix: string,
  searchValue: string | RegExp,
  replacement: string,
): ProjectFiles {
  const files = readProjectFiles();
  const [path, content] = filterFiles(files, new RegExp(`(^|/)${pathSuffix}$`))[0] ?? [];
  const editedContent = content?.replace(searchValue, replacement);
  if (path === undefined || editedContent === undefined || editedContent === content) {
    throw new Error(`No file ending in ${pathSuffix} contains ${String(searchValue)}`);
  }
  return new Map(files).set(path, editedContent);
}
