import { readCatalogFiles } from './catalogFiles';
import { findCatalogErrors } from './findCatalogErrors';

const files = readCatalogFiles();
const errors = findCatalogErrors(files);

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  const { catalogVersion, services, plans } = files.catalog;
  console.log(
    `Catalog version ${catalogVersion} is valid: ${services.length} services, ${plans.length} plans`,
  );
}
