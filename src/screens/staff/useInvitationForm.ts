import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../../components/forms';
import { emailSchema, nameSchema } from '../../components/forms/schemas';
import { useStaffRequests } from './useStaffRequests';

const schema = z.object({ name: nameSchema, email: emailSchema });

export function useInvitationForm(onSent: () => void): ValidatedForm<z.input<typeof schema>> {
  const { sendInvitation } = useStaffRequests();
  return useValidatedForm({
    schema,
    defaultValues: { name: '', email: '' },
    fieldByErrorCode: { already_member: 'email' },
    onSubmit: async (invitee) => {
      await sendInvitation(invitee);
      onSent();
    },
  });
}
