import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { useStageMotion } from '@/hooks/viewer/useStageMotion';

import { libraryOf, NOW } from '../../../tests/libraryItems';

import { Stage } from './Stage';

jest.mock('expo-video', () => ({}));

const items = libraryOf([0, 1].map((age) => ({ id: `photo${age}`, takenAt: NOW - age * 60_000 })));

function Pages({ list }) {
  const [page, turnTo] = useState(0);
  const paging = { items: list, index: page, page, turnTo };
  return <Stage paging={paging} motion={useStageMotion()} onTap={jest.fn()} onClose={jest.fn()} />;
}

const picturesOnPage = () =>
  screen.getByTestId('viewer-page').findAll(({ type, props }) => typeof type === 'string' && props.source);

const ask = (actionName) =>
  fireEvent(screen.getByRole('img'), 'accessibilityAction', { nativeEvent: { actionName } });

test('a screen reader can turn the pages, as far as the ends', () => {
  render(<Pages list={items} />);
  const seen = ['previous', 'next', 'next', 'previous'].map((action) => {
    ask(action);
    return picturesOnPage()[0].props.source[0].uri;
  });
  expect(seen).toEqual(['photo0', 'photo1', 'photo1', 'photo0']);
});

test('no picture of a vault item is cached', () => {
  render(<Pages list={[{ ...items[0], stored: { shelf: 'vault', at: NOW, sizeBytes: 1 } }]} />);
  expect(picturesOnPage().map(({ props }) => props.cachePolicy)).toEqual(['none', 'none']);
});
