import { toSyncView } from './sync.view';

it.each([
  [{}, 'Her şey güncel'],
  [{ pendingCount: 2 }, 'Gönderiliyor · 2 kayıt bekliyor'],
  [{ pendingCount: 2, errorCode: 'timeout' }, 'Çevrimdışı · 2 kayıt bekliyor'],
  [{ errorCode: 'internal_error' }, 'Eşitlenemedi'],
  [{ rejectedCount: 1, errorCode: 'timeout' }, '1 kayıt reddedildi'],
])('titles the status %j "%s"', (facts, expected) => {
  expect(toSyncView({ pendingCount: 0, rejectedCount: 0, errorCode: null, ...facts }).title).toBe(
    expected,
  );
});
