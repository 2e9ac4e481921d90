import { createRoot } from 'react-dom/client';
import { PreviewPage } from './panel/PreviewPage';
import { createPreviewClient } from './preview-client';

void createPreviewClient().then(client =>
  createRoot(document.getElementById('root')!).render(
    <PreviewPage client={client} />,
  ),
);
