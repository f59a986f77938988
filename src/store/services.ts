import type { AxiosAdapter } from 'axios';
import type { ReactNode } from 'react';
import type { ApiClient } from '../api/apiClient';
import type { Billing } from '../api/billing';
import type { SessionStore } from '../api/sessionStore';
import { AppError } from '../errors';
import type { PlatformAdapters } from '../platform/adapters';
import type { Workspace } from '../sync/workspace';

/** What an entry point hands to the app. */
export interface AppDependencies {
  apiUrl: string;
  platform: PlatformAdapters;
  createBilling: (api: ApiClient) => Billing;
  httpAdapter?: AxiosAdapter;
  /** Shown at the end of the Settings screen. */
  extraSettings?: ReactNode;
}

/** What thunks and queries work with. */
export interface Services extends AppDependencies {
  api: ApiClient;
  billing: Billing;
  sessionStore: SessionStore;
  /** Null while no member is signed in. */
  workspace: Workspace | null;
}

export function requireWorkspace({ workspace }: Services): Workspace {
  if (!workspace) throw new AppError('unauthorized', 'no workspace is open');
  return workspace;
}
