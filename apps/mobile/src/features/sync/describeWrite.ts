import { type Write } from '@/data';
import { type TranslationKey } from '@/i18n';

export const WRITE_LABELS: Record<Write['type'], TranslationKey> = {
  'task.create': 'sync.newTask',
  'task.capture': 'sync.newTask',
  'task.edit': 'sync.taskChange',
  'task.delete': 'sync.taskDeletion',
  'task.see': 'sync.taskChange',
  'task.continue': 'sync.taskChange',
  'task.remind': 'sync.reminder',
  'request.ask': 'sync.question',
  'request.answer': 'sync.answer',
  'request.retract': 'common.undo',
  'request.unsettle': 'common.undo',
  'request.withdraw': 'sync.question',
  'comment.add': 'sync.comment',
  'timer.start': 'sync.timer',
  'timer.stop': 'sync.timer',
  'attachment.remove': 'sync.attachment',
  'plan.confirm': 'dayPlan.title',
  'project.create': 'sync.project',
  'project.edit': 'sync.project',
  'member.edit': 'sync.team',
  'member.remove': 'sync.team',
  'notification.read': 'sync.notifications',
  'profile.edit': 'sync.profile',
};

const TYPED_FIELDS = [
  'title',
  'notes',
  'text',
  'question',
  'answer',
  'body',
  'name',
  'nickname',
  'displayName',
];

/** Every word the person typed into a write, so that a refusal hides none of it. */
export function typedTextOf(part: object): string[] {
  return Object.entries(part).flatMap(([field, value]) => {
    if (value && typeof value === 'object') return typedTextOf(value);
    return value && TYPED_FIELDS.includes(field) ? [String(value)] : [];
  });
}
