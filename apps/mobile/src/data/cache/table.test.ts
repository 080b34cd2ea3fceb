import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { Table } from './table';

interface Note {
  id: string;
  size: number;
}

// Few ids in few pieces, so that changes meet each other.
const id = fc.tuple(fc.nat(3), fc.constantFrom('00', '7f', 'ff')).map((parts) => parts.join('-'));
const change = fc.record({
  stored: fc.array(fc.record({ id, size: fc.nat(3) }, { noNullPrototype: true })),
  deleted: fc.array(id),
});
const isLarge = ({ size }: Note) => size > 1;

test('a table holds what a map would, and earlier versions never change', () => {
  const agrees = fc.property(fc.array(change), (changes) => {
    const versions: [Table<Note>, Map<string, Note>][] = [[new Table(), new Map()]];
    for (const { stored, deleted } of changes) {
      const [table, before] = versions.at(-1)!;
      const map = new Map(before);
      for (const gone of deleted) map.delete(gone);
      for (const note of stored) map.set(note.id, note);
      table.where(isLarge);
      versions.push([table.with(stored, deleted), map]);
    }
    for (const [table, map] of versions) {
      expect(new Map(table)).toEqual(map);
      expect(table.size).toBe(map.size);
      expect([...map.keys()].map((key) => table.get(key))).toEqual([...map.values()]);
      expect(new Set(table.where(isLarge))).toEqual(new Set([...map.values()].filter(isLarge)));
    }
  });
  fc.assert(agrees, { seed: 2027 });
});

test('storing what is already there changes nothing', () => {
  const table = new Table<Note>().with([{ id: 'a-00', size: 1 }]);
  expect(table.with([{ id: 'a-00', size: 1 }], ['absent-00'])).toBe(table);
});

test('after a change, a filter reads only the changed piece', () => {
  const notes = Array.from({ length: 2560 }, (_, index) => ({ id: index.toString(16), size: 1 }));
  const table = new Table<Note>().with(notes);
  const fits = vi.fn(isLarge);
  table.where(fits);
  fits.mockClear();

  expect(table.with([{ id: '1ff', size: 2 }]).where(fits)).toEqual([{ id: '1ff', size: 2 }]);
  expect(fits).toHaveBeenCalledTimes(10);
});
