import '../fonts.css';
import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { fetchPreviewConfig } from '../device/previewClient';
import { Preview } from './Preview';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root"');
}

createRoot(rootElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Preview config={await fetchPreviewConfig()} />
  </QueryClientProvider>,
);
