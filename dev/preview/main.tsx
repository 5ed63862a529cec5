import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createPreviewDependencies } from './createPreviewDependencies';
import { parsePreviewParameters } from './previewParameters';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element');
}

try {
  const dependencies = await createPreviewDependencies(
    parsePreviewParameters(location.search),
  );
  createRoot(rootElement).render(<App dependencies={dependencies} />);
} catch (error) {
  rootElement.textContent = String(error);
  throw error;
}
