import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices } from '../browserServices/createBrowserServices';
import { storeSample } from '../sampleData/storeSample';

import './preview.css';

/**
 * Query parameters: `sample=<name>` replaces the stored data with a sample, and `api=<url>` selects the
 * sync server.
 */
async function startPreview(): Promise<void> {
  const url = new URL(window.location.href);
  const services = createBrowserServices(
    url.searchParams.get('api') ?? process.env.EXPO_PUBLIC_API_URL,
  );

  const sampleName = url.searchParams.get('sample');
  if (sampleName) {
    await storeSample(sampleName, services);
    // A reload then keeps the changes made since.
    url.searchParams.delete('sample');
    window.history.replaceState(null, '', url);
  }

  registerRootComponent(() => <App services={services} />);
}

void startPreview();
