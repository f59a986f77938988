import { decodeSignature } from '@tezgah/domain';
import { listAttachments, listPendingUploads } from '../../database/queries/attachment.queries';
import { findScreenLockCredential } from '../../database/queries/screenLock.queries';
import { toPhotoUri } from '../../platform/photoUri';
import { dataApi, defineQuery, defineServiceQuery } from '../dataApi';
import { requireWorkspace, type Services } from '../services';

async function loadPhotoUri(services: Services, id: string): Promise<string> {
  return toPhotoUri(await requireWorkspace(services).loadFile(id));
}

async function loadSignaturePath(services: Services, id: string): Promise<string | null> {
  return decodeSignature(await requireWorkspace(services).loadFile(id));
}

export const {
  useAttachmentsQuery,
  usePendingUploadsQuery,
  usePhotoUriQuery,
  useSignaturePathQuery,
  useScreenLockQuery,
} = dataApi.injectEndpoints({
  endpoints: (build) => ({
    attachments: build.query(defineQuery(listAttachments, ['attachments'])),
    pendingUploads: build.query(defineQuery(listPendingUploads, ['attachments'])),
    signaturePath: build.query(defineServiceQuery(loadSignaturePath)),
    // A photo is large and a lock is secret, so both leave the cache with their screen.
    photoUri: build.query({ ...defineServiceQuery(loadPhotoUri), keepUnusedDataFor: 0 }),
    screenLock: build.query({
      ...defineQuery(findScreenLockCredential, ['screenLocks']),
      keepUnusedDataFor: 0,
    }),
  }),
});
