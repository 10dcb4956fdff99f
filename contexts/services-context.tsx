import type { AxiosInstance } from 'axios';
import { createContext, useContext, type ComponentType } from 'react';

import type { FileStore } from '@/lib/device/file-store';
import type { TokenStore } from '@/lib/device/token-store';
import type { PushGateway } from '@/lib/reminders/push-gateway';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" in date mode, "HH:MM" in time mode. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

/** What an entry point hands to `startApp`: the phone's own modules, or stand-ins for them. */
export type Services = {
  httpClient: AxiosInstance;
  tokenStore: TokenStore;
  fileStore: FileStore;
  pushGateway: PushGateway;
  /** Opens when it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Rendered above the result of a scan or of a predictive test. */
  ResultNotice?: ComponentType;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
