import { type ReactNode } from 'react';

import { ListRow } from '../ListRow';
import { Picker } from './Picker';
import { type PickerProps } from './types';

type Props = Omit<PickerProps, 'mode'>;

/** A row for a Group. */
export function DateField(props: Props): ReactNode {
  return <ListRow label={props.label} trailing={<Picker mode="date" {...props} />} />;
}

/** A row for a Group. */
export function TimeField(props: Props): ReactNode {
  return <ListRow label={props.label} trailing={<Picker mode="time" {...props} />} />;
}
