import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactNode } from 'react';
import { Modal, Platform, Text, View } from 'react-native';

import { Overlay } from './Overlay';

const isIos = Platform.OS === 'ios';
const closed = jest.fn();

function overlay(name: string, inner?: ReactNode): ReactNode {
  return (
    <Overlay key={name} label={name} onClose={() => closed(name)}>
      <Text>{name}</Text>
      {inner}
    </Overlay>
  );
}

const settle = () => act(() => jest.advanceTimersByTime(1000));

beforeAll(() => jest.useFakeTimers());

test('an overlay inside another shows, and on iOS shares its modal', () => {
  render(<View>{overlay('Sheet', overlay('Question'))}</View>);
  settle();
  expect(screen.getByText('Question')).toBeOnTheScreen();
  const modals = screen.UNSAFE_getAllByType(Modal);
  expect(modals).toHaveLength(isIos ? 1 : 2);

  fireEvent(modals.at(-1)!, 'requestClose');
  expect(closed.mock.calls).toEqual([['Question']]);
  screen.rerender(<View>{overlay('Sheet')}</View>);
  expect(screen.queryByText('Question')).toBeNull();
  expect(screen.getByText('Sheet')).toBeOnTheScreen();
});

test('an overlay that replaces another waits on iOS until the first has gone', () => {
  render(<View>{overlay('Menu')}</View>);
  settle();
  screen.rerender(<View>{overlay('Due date')}</View>);
  act(() => jest.advanceTimersByTime(100));
  expect(screen.queryAllByText('Due date')).toHaveLength(isIos ? 0 : 1);
  settle();
  expect(screen.getByText('Due date')).toBeOnTheScreen();
});
