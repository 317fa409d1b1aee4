/** The note of each undeleted entry and the name of the Food category. */
export type VisibleValues = Map<string, string | null>;

/** One user edit. `value` is a unique note or name, or null for a deletion. */
interface Write {
  key: string;
  deviceIndex: number;
  value: string | null;
  /** The value that the user saw and replaced. */
  replacedValue: string | null;
  /** Both are the true time, unless the device's clock changed between the two pulls around the edit. */
  earliestMs: number;
  latestMs: number;
}

function isKnownToPrecede(first: Write, second: Write) {
  return first.latestMs < second.earliestMs || (first.value !== null && second.replacedValue === first.value);
}

/** The reference model. It knows the true time of each edit and nothing about stamps. */
export class WriteLog {
  private readonly writes: Write[] = [];

  addWrite(write: Omit<Write, 'earliestMs' | 'latestMs'>, nowMs: number) {
    this.writes.push({ ...write, earliestMs: nowMs, latestMs: nowMs });
  }

  /** No algorithm can tell when in this interval the device's edits happened. */
  markUncertain(deviceIndex: number, startMs: number, endMs: number) {
    for (const write of this.writes) {
      if (write.deviceIndex === deviceIndex && write.earliestMs > startMs) {
        Object.assign(write, { earliestMs: startMs, latestMs: endMs });
      }
    }
  }

  /** Returns the edits that `values` shows. */
  listVisibleWrites(values: VisibleValues) {
    return this.writes.filter(({ key, value }) => value !== null && values.get(key) === value);
  }

  /** Returns those of `writes` that `values` neither shows nor has replaced with an edit that can be later. */
  listLostWrites(values: VisibleValues, writes = this.writes) {
    return writes.filter((write) => {
      const currentValue = values.get(write.key) ?? null;
      const currentWrites = this.writes.filter(({ key, value }) => key === write.key && value === currentValue);
      return currentWrites.every((currentWrite) => isKnownToPrecede(currentWrite, write));
    });
  }
}
