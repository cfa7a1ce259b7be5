import { checkAndroidResources } from './checkAndroidResources';
import { checkAutolinking } from './checkAutolinking';
import { checkIconNames } from './checkIconNames';
import { checkIdentifiers } from './checkIdentifiers';
import { checkModules } from './checkModules';
import { checkSyntax } from './checkSyntax';
import { checkTranslations } from './checkTranslations';
import { checkWidgetFields } from './checkWidgetFields';
import { checkXcodeProject } from './checkXcodeProject';
import { type ProjectFiles, readProjectFiles } from './projectFiles';
import { readAutolinkingConfig, runCodegen } from './reactNativeCli';

function findErrors(files: ProjectFiles): string[] {
  const syntaxErrors = checkSyntax(files);
  // The other checks need files that parse.
  if (syntaxErrors.length > 0) {
    return syntaxErrors;
  }
  return [
    ...checkModules(files, runCodegen()),
    ...checkAutolinking(files, readAutolinkingConfig()),
    ...checkXcodeProject(files),
    ...checkAndroidResources(files),
    ...checkIdentifiers(files),
    ...checkIconNames(files),
    ...checkWidgetFields(files),
    ...checkTranslations(files),
  ];
}

const errors = findErrors(readProjectFiles());
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The iOS and Android projects parse and agree. This check compiles no native code.');
}
