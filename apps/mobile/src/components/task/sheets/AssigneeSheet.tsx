import { type Member } from '@baton/domain';
import { type ReactNode } from 'react';

import { Avatar, ChoiceSheet } from '@/components/ui';
import { selectMe, selectMembers, useAppSelector } from '@/data';
import { useT } from '@/i18n';
import { compareNames } from '@/lib/compareNames';

import { type FieldSheetProps } from './types';

interface Props extends FieldSheetProps<string> {
  title?: string;
  /** User ids to list first, in this order. */
  candidates?: readonly string[];
  /** A user id to leave out. */
  except?: string;
  subtitleOf?: (member: Member) => string | undefined;
}

export function AssigneeSheet({ visible = true, ...rest }: Props): ReactNode {
  return visible && <People {...rest} />;
}

function People({ title, candidates = [], except, subtitleOf, ...sheet }: Props): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  const members = useAppSelector(selectMembers);
  const first = [...candidates, me.userId];
  const rank = ({ userId }: Member): number =>
    first.includes(userId) ? first.indexOf(userId) : first.length;
  const options = [...members.values()]
    .filter((member) => member.userId !== except)
    .sort((a, b) => rank(a) - rank(b) || compareNames(a.displayName, b.displayName))
    .map((member) => ({
      value: member.userId,
      label:
        member.userId === me.userId
          ? t('taskFields.me', { name: member.displayName })
          : member.displayName,
      subtitle: subtitleOf?.(member) ?? member.nickname ?? undefined,
      leading: <Avatar name={member.displayName} id={member.userId} />,
    }));
  return (
    <ChoiceSheet
      {...sheet}
      title={title ?? t('taskFields.assignee')}
      options={options}
      searchable
    />
  );
}
