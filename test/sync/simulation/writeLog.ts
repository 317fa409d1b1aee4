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

  /** For each edited record, the values of the edits that no other edit is known to follow. */
  listAcceptedValues() {
    const keys = new Set(this.writes.map(({ key }) => key));
    return [...keys].map((key) => {
      const writes = this.writes.filter((write) => write.key === key);
      const isSuperseded = ({ value, latestMs }: Write) =>
        writes.some((other) => other.earliestMs > latestMs || (value !== null && other.replacedValue === value));
      return { key, values: writes.filter((write) => !isSuperseded(write)).map(({ value }) => value) };
    });
  }
}
