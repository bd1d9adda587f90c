import { nativeServices } from '../../app/services/native/nativeServices';
import type { Services } from '../../app/types/services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileService } from './browserFileService';

/** The native services, with a stand-in for each piece that a browser lacks. */
export const browserServices: Services = {
  ...nativeServices,
  playHaptic: () => {},
  appearance: {
    ...nativeServices.appearance,
    applyTheme: () => {},
    isTransparencyReduced: async () => false,
    focusScreenReader: () => {},
  },
  files: browserFileService,
  DatePicker: BrowserDatePicker,
};
