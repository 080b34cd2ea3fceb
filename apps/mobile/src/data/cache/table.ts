import { weakMapMemoize } from '@reduxjs/toolkit';

import { keepingUnchanged } from '../keepingUnchanged';

const PIECE_COUNT = 256;

interface Row {
  id: string;
}

type Piece<Item> = ReadonlyMap<string, Item>;

// Ids are random, so their last two digits spread the rows evenly.
function pieceIndexOf(id: string): number {
  return parseInt(id.slice(-2), 16) & (PIECE_COUNT - 1);
}

const always = (): boolean => true;

const rowsOf = weakMapMemoize(<Item>(piece: Piece<Item>, fits: (row: Item) => boolean): Item[] =>
  [...piece.values()].filter(fits),
);

/**
 * An immutable map of rows by id, in no particular order. It is kept in pieces, so that a change
 * copies, filters and stores one piece and not twenty thousand rows.
 */
export class Table<Item extends Row> implements ReadonlyMap<string, Item> {
  constructor(readonly pieces: readonly Piece<Item>[] = Array(PIECE_COUNT).fill(new Map())) {}

  get size(): number {
    return this.pieces.reduce((sum, piece) => sum + piece.size, 0);
  }

  get(id: string): Item | undefined {
    return this.pieces[pieceIndexOf(id)]?.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  /** Whatever is equal to what was there keeps its identity, up to the table itself. */
  with(stored: readonly Item[], deletedIds: readonly string[] = []): Table<Item> {
    const pieces = [...this.pieces];
    let isChanged = false;
    const writable = (id: string): Map<string, Item> => {
      const index = pieceIndexOf(id);
      if (pieces[index] === this.pieces[index]) pieces[index] = new Map(pieces[index]);
      isChanged = true;
      return pieces[index] as Map<string, Item>;
    };
    for (const id of deletedIds) if (this.has(id)) writable(id).delete(id);
    for (const row of stored) {
      const previous = pieces[pieceIndexOf(row.id)]?.get(row.id);
      if (!previous || keepingUnchanged(previous, row) !== previous)
        writable(row.id).set(row.id, row);
    }
    return isChanged ? new Table(pieces) : this;
  }

  /** The rows that fit. Give the same function each time: it is asked only about changed pieces. */
  where(fits: (row: Item) => boolean): Item[] {
    return ([] as Item[]).concat(...this.pieces.map((piece) => rowsOf(piece, fits)));
  }

  values(): ArrayIterator<Item> {
    return this.where(always).values();
  }

  keys(): ArrayIterator<string> {
    return Array.from(this.values(), ({ id }) => id).values();
  }

  entries(): ArrayIterator<[string, Item]> {
    return Array.from(this.values(), (row): [string, Item] => [row.id, row]).values();
  }

  [Symbol.iterator](): ArrayIterator<[string, Item]> {
    return this.entries();
  }

  forEach(visit: (row: Item, id: string, table: this) => void): void {
    for (const row of this.values()) visit(row, row.id, this);
  }
}
