import { type TodayEntry } from '@baton/domain';
import { type Icon } from '@tabler/icons-react-native';
import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';
import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconMessageQuestion from '@tabler/icons-react-native/IconMessageQuestion';
import IconUserShare from '@tabler/icons-react-native/IconUserShare';
import { type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { AssigneeSheet, DueSheet, RequestInputSheet, useEditTask } from '@/components/task';
import { ChoiceSheet } from '@/components/ui';
import { selectInputRequests, selectTasks, selectWeekLoads, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

import { type Act, MENU_LABELS, type Offer, selectOffers } from './rowActions';

const MENU_ICONS: Record<Offer, Icon> = {
  complete: IconCheck,
  postpone: IconCalendar,
  delegate: IconUserShare,
  ask: IconMessageQuestion,
  remind: IconBellRinging,
  withdraw: IconArrowBackUp,
};

export interface OpenSheet {
  name: 'menu' | 'postpone' | 'delegate' | 'ask';
  taskId: string;
  requestId: string | undefined;
}

interface Props {
  sheet: OpenSheet;
  onAct: Act;
  onClose: () => void;
}

/** Lives outside the list, so that a row moving or scrolling away does not close its sheet. */
export function ActionSheets({ sheet, onAct, onClose }: Props): ReactNode {
  const t = useT();
  const edit = useEditTask();
  const task = useAppSelector((state) => selectTasks(state).get(sheet.taskId));
  const request = useAppSelector((state) => selectInputRequests(state).get(sheet.requestId ?? ''));
  if (!task) return null;

  switch (sheet.name) {
    case 'menu':
      return <Menu entry={{ task, request }} onAct={onAct} onClose={onClose} />;
    case 'postpone':
      return (
        <DueSheet
          title={t('today.actions.postpone')}
          subtitle={task.title}
          value={task.due}
          onSelect={(due) => edit(task, { due })}
          onClose={onClose}
        />
      );
    case 'delegate':
      return (
        <Colleagues
          subtitle={task.title}
          except={task.assigneeId}
          onSelect={(assigneeId) => edit(task, { assigneeId })}
          onClose={onClose}
        />
      );
    case 'ask':
      return <RequestInputSheet task={task} onClose={onClose} />;
  }
}

function Menu({ entry, onAct, onClose }: Omit<Props, 'sheet'> & { entry: TodayEntry }): ReactNode {
  const t = useT();
  const actions = useAppSelector((state) => selectOffers(state, entry), shallowEqual);
  return (
    <ChoiceSheet
      title={entry.task.title}
      options={actions.map((value) => ({
        value,
        label: t(MENU_LABELS[value]),
        icon: MENU_ICONS[value],
      }))}
      onSelect={(action) => onAct(action, entry)}
      onClose={onClose}
    />
  );
}

interface ColleaguesProps {
  subtitle: string;
  except: string;
  onSelect: (userId: string) => void;
  onClose: () => void;
}

function Colleagues(props: ColleaguesProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const loads = useAppSelector(selectWeekLoads);
  const loadOf = ({ userId }: { userId: string }): string | undefined => {
    const week = loads.get(userId);
    return (
      week &&
      t('timeline.load.due', {
        day: format.day(week.lastDay),
        load: format.duration(week.loadMinutes),
        capacity: format.duration(week.capacityMinutes),
      })
    );
  };
  return <AssigneeSheet {...props} title={t('today.actions.delegate')} subtitleOf={loadOf} />;
}
