import { type Invite } from '@baton/domain';

import { useToast } from '@/components/ui';
import { selectCompany, selectMe, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { composeMail, shareText } from '@/native/share';

type Send = (invite: Invite) => Promise<void>;

export function useSendInvite(): { share: Send; mail: Send } {
  const t = useT();
  const toast = useToast();
  const company = useAppSelector(selectCompany).name;
  const name = useAppSelector(selectMe).displayName;
  return {
    async share({ url }) {
      const outcome = await shareText(url);
      if (outcome === 'copied')
        toast({ message: t('team.copied'), detail: t('team.onePerson'), tone: 'success' });
      if (outcome === 'failed') toast({ message: t('team.shareFailed'), tone: 'danger' });
    },
    async mail({ url, email }) {
      const hasOpened = await composeMail({
        to: email ?? '',
        subject: t('team.mailSubject', { company }),
        body: t('team.message', { name, company, url }),
      });
      if (!hasOpened) toast({ message: t('team.noMailApp'), tone: 'danger' });
    },
  };
}
