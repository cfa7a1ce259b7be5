import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createCatalogClient } from '../src/services/createCatalogClient';
import { createPreviewDevice } from './browser/createPreviewDevice';
import { parseUrlParameters } from './browser/urlParameters';
import { Workbench } from './panel/Workbench';

const MIN_PANEL_WINDOW_WIDTH = 900;

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with the id root');
}

try {
  const parameters = parseUrlParameters(location.search);
  if (parameters.panel && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    createRoot(rootElement).render(<Workbench />);
  } else {
    const fakes = createPreviewDevice(parameters);
    window.fakes = fakes;
    const services = { ...fakes, catalogClient: createCatalogClient('/catalog') };
    // The benchmark measures the launch from this mark.
    performance.mark('appRenderStart');
    createRoot(rootElement).render(<App services={services} />);
  }
} catch (error) {
  rootElement.textContent = String(error);
  throw error;
}
