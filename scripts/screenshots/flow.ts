import type { PhonePage } from '../browser/phonePage';

export interface FlowContext extends PhonePage {
  /** Saves the current screen in both themes. */
  capture(name: string): Promise<void>;
}

/** A walk through the app that starts on Home. */
export interface Flow {
  name: string;
  hasSampleData?: boolean;
  run(context: FlowContext): Promise<void>;
}
