import type { Store } from '../../types/services';
import { DRAFT_KEY_PREFIX } from './keys';
import type { EnqueueTask } from './taskQueue';

/** Holds text that is typed but not yet saved, so that it survives navigation and a killed process. */
export class DraftStore {
  private readonly drafts = new Map<string, string>();
  private readonly queuedDraftIds = new Set<string>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly store: Store,
    private readonly enqueueTask: EnqueueTask,
  ) {}

  /** An unreadable draft is skipped and stays in the store. */
  async load(storeKeys: readonly string[]): Promise<void> {
    const draftKeys = storeKeys.filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
    await Promise.allSettled(
      draftKeys.map(async (key) => {
        const draftId = key.slice(DRAFT_KEY_PREFIX.length);
        const text = await this.store.get(key);
        if (text !== null && !this.queuedDraftIds.has(draftId) && !this.drafts.has(draftId)) {
          this.drafts.set(draftId, text);
        }
      }),
    );
  }

  get(draftId: string): string | undefined {
    return this.drafts.get(draftId);
  }

  /** Returns the text of every draft whose id starts with `idPrefix`. */
  list(idPrefix: string): string[] {
    return [...this.drafts].filter(([draftId]) => draftId.startsWith(idPrefix)).map(([, text]) => text);
  }

  /** Calls `listener` after each change. Returns the function that unsubscribes it. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(draftId: string, text: string): void {
    this.drafts.set(draftId, text);
    this.queueWrite(draftId);
    this.listeners.forEach((listener) => listener());
  }

  remove(draftId: string): void {
    if (!this.drafts.delete(draftId)) return;
    this.queueWrite(draftId);
    this.listeners.forEach((listener) => listener());
  }

  /** Removes every draft whose id contains `recordId`. */
  removeForRecord(recordId: string): void {
    for (const draftId of [...this.drafts.keys()]) {
      if (draftId.includes(recordId)) this.remove(draftId);
    }
  }

  clearMemory(): void {
    this.drafts.clear();
    this.listeners.forEach((listener) => listener());
  }

  /** Keystrokes that arrive while a write is queued share that write. */
  private queueWrite(draftId: string): void {
    if (this.queuedDraftIds.has(draftId)) return;
    this.queuedDraftIds.add(draftId);
    this.enqueueTask(() => {
      this.queuedDraftIds.delete(draftId);
      const text = this.drafts.get(draftId);
      const key = DRAFT_KEY_PREFIX + draftId;
      return text === undefined ? this.store.remove(key) : this.store.set(key, text);
    }).catch(() => {
      // The draft stays in memory and the next keystroke writes it again. Saving the form reports the fault.
    });
  }
}
