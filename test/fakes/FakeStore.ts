const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

/** An in-memory Store with injectable faults. Like Android, it cannot read a value over 2 MB. */
export class FakeStore {
  values = new Map();
  writeCount = 0;
  /** Reads of a key that matches this pattern reject. */
  unreadableKeyPattern = null;
  /** While true, every `set` rejects. */
  isFull = false;
  writeFault = null;

  constructor(entries = []) {
    this.values = new Map(entries);
  }

  /**
   * Rejects the nth write (set, remove or clearAll) from now, counting from 1. With `isPersisted` the write
   * takes effect before it rejects. With `isKill` every later write rejects too, as after a killed process.
   */
  rejectWrite(writeNumber = 1, { isPersisted = false, isKill = false } = {}) {
    this.writeFault = { writeCount: this.writeCount + writeNumber, isPersisted, isKill };
  }

  async get(key) {
    if (this.unreadableKeyPattern?.test(key)) throw new Error(`Injected read failure for key "${key}"`);
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTE_COUNT) {
      throw new Error(`Value of key "${key}" exceeds ${MAX_READABLE_BYTE_COUNT} bytes`);
    }
    return value;
  }

  async listKeys() {
    return [...this.values.keys()];
  }

  async set(key, value) {
    if (this.isFull) throw new Error('Injected write failure: the disk is full');
    this.applyWrite(() => this.values.set(key, value));
  }

  async remove(key) {
    this.applyWrite(() => this.values.delete(key));
  }

  async clearAll() {
    this.applyWrite(() => this.values.clear());
  }

  applyWrite(write) {
    this.writeCount += 1;
    const fault = this.writeFault;
    const isFaultyWrite = fault?.writeCount === this.writeCount;
    const isAfterKill = fault?.isKill && this.writeCount > fault.writeCount;
    if (isFaultyWrite ? fault.isPersisted : !isAfterKill) write();
    if (isFaultyWrite || isAfterKill) throw new Error(`Injected failure of write ${this.writeCount}`);
  }
}
