import { type ReactNode } from 'react';

import { CaptureBar } from '@/features/capture/CaptureBar';
import { TabPages } from '@/features/shell/TabPages';

export default function TabsLayout(): ReactNode {
  return <TabPages floating={<CaptureBar />} />;
}
