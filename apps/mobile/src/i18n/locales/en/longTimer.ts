export const longTimer = {
  title: 'Is this timer still running?',
  message: 'The timer on “%{title}” started %{when}. Keep it running, or set when the work ended.',
  keep: 'Keep it running',
  outOfRange: 'The end must be between the start and now.',
  end: 'Work ended',
};
