import type Joi from 'joi';

import type {KeyValueStorage} from 'services/Services';

import {encodeRecord, readRecord, settleOperations} from './records';

export interface ReadResult<Item> {
  items: Item[];
  /** False when `storage` rejected a read. A corrupt record does not count. */
  isComplete: boolean;
}

/** Stores a list as one record per item, under `keyPrefix` plus the item's id. */
export class RecordCollection<Item extends {id: string}> {
  /** By key: what this instance last read or wrote. No other key is ever removed. */
  private readonly storedItems = new Map<string, Item>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly schema: Joi.Schema<Item>,
  ) {}

  /** Reads every valid record. Never rejects. */
  async readAll(): Promise<ReadResult<Item>> {
    const keys = await this.storage.getAllKeys().catch(() => null);
    const items: Item[] = [];
    const reads = (keys ?? [])
      .filter(key => key.startsWith(this.keyPrefix))
      .map(async key => {
        const item = await readRecord(this.storage, key, this.schema);
        if (item && this.getKey(item) === key) {
          items.push(item);
        }
      });
    const didAllSucceed = await settleOperations(reads);
    return {items, isComplete: keys !== null && didAllSucceed};
  }

  /** Declares `items` already stored, so that `writeChanges` may also remove them. */
  trackItems(items: Item[]): void {
    items.forEach(item => this.storedItems.set(this.getKey(item), item));
  }

  /** Resolves to false when an operation failed; the next call repeats that operation. */
  writeChanges(items: Item[]): Promise<boolean> {
    const itemsByKey = new Map(items.map(item => [this.getKey(item), item]));
    const writes = [...itemsByKey]
      .filter(([key, item]) => this.storedItems.get(key) !== item)
      .map(async ([key, item]) => {
        await this.storage.setItem(key, encodeRecord(item));
        this.storedItems.set(key, item);
      });
    const removals = [...this.storedItems.keys()]
      .filter(key => !itemsByKey.has(key))
      .map(async key => {
        await this.storage.removeItem(key);
        this.storedItems.delete(key);
      });
    return settleOperations([...writes, ...removals]);
  }

  private getKey(item: Item): string {
    return this.keyPrefix + item.id;
  }
}
