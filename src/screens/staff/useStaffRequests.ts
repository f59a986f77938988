import type { Schemas } from '../../api/types';
import { useToast } from '../../components/feedback';
import { getLanguage, t } from '../../i18n';
import { dataApi } from '../../store/dataApi';
import { useAppDispatch, useRequestSync, useServices } from '../../store/hooks';

interface StaffRequests {
  sendInvitation: (invitee: Pick<Schemas['InvitationRequest'], 'name' | 'email'>) => Promise<void>;
  revokeInvitation: (id: string) => Promise<void>;
  setMemberActive: (id: string, active: boolean) => Promise<void>;
}

/** Each request reloads the staff and confirms with a toast. */
export function useStaffRequests(): StaffRequests {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const requestSync = useRequestSync();
  const showToast = useToast();

  function completeRequest(message: string): void {
    dispatch(dataApi.util.invalidateTags(['members']));
    void requestSync();
    showToast(message);
  }

  return {
    sendInvitation: async ({ name, email }) => {
      await api.request('post', '/staff/invitations', {
        body: { name, email, language: getLanguage() },
      });
      completeRequest(t('staff.invitationSent'));
    },
    revokeInvitation: async (id) => {
      await api.request('delete', '/staff/invitations/{id}', { path: { id } });
      completeRequest(t('staff.invitationRevoked'));
    },
    setMemberActive: async (id, active) => {
      await api.request('patch', '/staff/members/{id}', { path: { id }, body: { active } });
      completeRequest(t(active ? 'staff.reactivated' : 'staff.deactivated'));
    },
  };
}
