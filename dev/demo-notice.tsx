import { Notice } from '@/components/ui/notice';
import type { AxiosInstance } from 'axios';
import type { ComponentType, ReactElement } from 'react';

/** Returns a label that shows once the dev server has said that its results are fixed ones. */
export function createDemoNotice(httpClient: AxiosInstance): ComponentType {
  let isDemoMode = false;
  httpClient.interceptors.response.use((response) => {
    isDemoMode = response.headers['x-demo-mode'] === 'true';
    return response;
  });

  return function DemoNotice(): ReactElement | null {
    if (!isDemoMode) return null;
    return (
      <Notice
        tone="warning"
        title="Mode démo"
        message="Ce résultat est un exemple fixe : tes photos n’ont pas été lues."
      />
    );
  };
}
