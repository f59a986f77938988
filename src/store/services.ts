import type { AxiosAdapter } from 'axios';
import type { ApiClient } from '../api/apiClient';
import type { SessionStore } from '../api/sessionStore';
import { AppError } from '../errors';
import type { PlatformAdapters } from '../platform/adapters';
import type { Workspace } from '../sync/workspace';

/** What an entry point hands to the app. */
export interface AppDependencies {
  apiUrl: string;
  platform: PlatformAdapters;
  httpAdapter?: AxiosAdapter;
}

/** What thunks and queries work with. */
export interface Services extends AppDependencies {
  api: ApiClient;
  sessionStore: SessionStore;
  /** Null while no member is signed in. */
  workspace: Workspace | null;
}

export function requireWorkspace({ workspace }: Services): Workspace {
  if (!workspace) throw new AppError('unauthorized', 'no workspace is open');
  return workspace;
}
