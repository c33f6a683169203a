import { useState, type ReactElement } from 'react';

import { LinkConfirmation } from '@/components/sync/LinkConfirmation';
import { SyncCodeForm } from '@/components/sync/SyncCodeForm';
import type { LinkPreview } from '@/store/sync/linkThunks';

export function LinkPhoneScreen(): ReactElement {
  const [preview, setPreview] = useState<LinkPreview | null>(null);
  if (!preview) return <SyncCodeForm onPreview={setPreview} />;
  return <LinkConfirmation preview={preview} onChangeCode={() => setPreview(null)} />;
}
