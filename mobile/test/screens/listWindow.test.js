import { act, renderHook } from '@testing-library/react-native';

import { useListWindow } from '../../src/components/lists/useListWindow';

function renderListWindow(query) {
  const { result, rerender } = renderHook(useListWindow, { initialProps: query });
  return {
    getKey: () => result.current[0],
    getWindowSize: () => result.current[1].windowSize,
    scrollList: () => act(() => result.current[1].onScroll()),
    setQuery: rerender,
  };
}

test('a new query keeps the key of a list that was not scrolled', () => {
  const list = renderListWindow('b');
  const initialKey = list.getKey();

  list.setQuery('br');

  expect(list.getKey()).toBe(initialKey);
});

test('a new query changes the key of a list that was scrolled', () => {
  const list = renderListWindow('b');
  list.scrollList();
  const scrolledKey = list.getKey();

  list.setQuery('br');

  expect(list.getKey()).not.toBe(scrolledKey);
});

test('scrolling keeps the key', () => {
  const list = renderListWindow('b');
  const initialKey = list.getKey();

  list.scrollList();

  expect(list.getKey()).toBe(initialKey);
});

test('scrolling gives search results the windowSize of the whole list', () => {
  const list = renderListWindow('b');

  list.scrollList();

  expect(list.getWindowSize()).toBe(renderListWindow('').getWindowSize());
});
