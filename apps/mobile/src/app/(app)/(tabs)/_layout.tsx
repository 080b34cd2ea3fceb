import { type ReactNode } from 'react';

import { CaptureBar } from '@/features/capture/CaptureBar';
import { TabPages } from '@/features/shell/TabPages';
import { LongTimerPrompt } from '@/features/task/LongTimerPrompt';

export default function TabsLayout(): ReactNode {
  return (
    <>
      <TabPages floating={<CaptureBar />} />
      <LongTimerPrompt />
    </>
  );
}
