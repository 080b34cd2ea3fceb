import { cutAtWord, foldText, type Member } from '@baton/domain';
import { type ReactNode } from 'react';

import { Avatar, ChoiceSheet } from '@/components/ui';
import { selectMe, selectMembers, selectOpenTasks, useAppSelector, useAppStore } from '@/data';
import { useFormat, useT } from '@/i18n';
import { compareNames } from '@/lib/compareNames';

import { type FieldSheetProps } from './types';

const TITLE_LENGTH = 40;

interface Props extends FieldSheetProps<string> {
  title?: string;
  subtitle?: string;
  /** User ids to list first, in this order. */
  candidates?: readonly string[];
  /** A user id to leave out. */
  except?: string;
  subtitleOf?: (member: Member) => string | undefined;
}

/** What tells a member from another of the same name. Nothing for a name that is theirs alone. */
function useDistinction(members: Member[]): (member: Member) => string[] {
  const t = useT();
  const format = useFormat();
  const store = useAppStore();
  const names = members.map(({ displayName }) => foldText(displayName));
  return ({ userId, displayName, nickname, role, joinedAt }) => {
    const name = foldText(displayName);
    if (names.indexOf(name) === names.lastIndexOf(name)) return [];
    const task = selectOpenTasks(store.getState()).findLast(
      ({ assigneeId }) => assigneeId === userId,
    );
    return [
      nickname,
      role === 'admin' && t('team.admin'),
      t('taskFields.joined', { date: format.dateTime(joinedAt) }),
      task && t('taskFields.worksOn', { title: cutAtWord(task.title, TITLE_LENGTH) }),
    ].filter((fact): fact is string => Boolean(fact));
  };
}

export function AssigneeSheet({
  title,
  candidates = [],
  except,
  subtitleOf,
  ...sheet
}: Props): ReactNode {
  const t = useT();
  const me = useAppSelector(selectMe);
  const members = useAppSelector(selectMembers);
  const distinctionOf = useDistinction([...members.values()]);
  const describe = (member: Member): string | undefined =>
    [subtitleOf?.(member), ...distinctionOf(member)].filter(Boolean).join(' · ') ||
    (member.nickname ?? undefined);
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
      subtitle: describe(member),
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
