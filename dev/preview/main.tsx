import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '../../src/App';
import { createPreviewDependencies } from './createPreviewDependencies';
import { emulateFontScale } from './emulateFontScale';
import { parsePreviewParameters } from './previewParameters';

// As on a phone, an inactive tab is detached rather than only covered.
enableScreens();

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element');
}

try {
  const parameters = parsePreviewParameters(location.search);
  if (parameters.fontScale) {
    emulateFontScale(parameters.fontScale);
  }
  const dependencies = await createPreviewDependencies(parameters);
  createRoot(rootElement).render(<App dependencies={dependencies} />);
} catch (error) {
  rootElement.textContent = String(error);
  throw error;
}
