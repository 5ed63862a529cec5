import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { CalendarDate, Language } from '../../src/types/common';
import type { Dataset } from '../../src/types/feed';
import type { PreviewQuery } from '../preview/previewParameters';

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

/** Drives the preview in either language: controls are named through `t`. */
export interface SceneContext {
  page: Page;
  t: TFunction;
  language: Language;
  today: CalendarDate;
  /** Presses the first match; inside the dialog or sheet when one is open. */
  pressControl(role: Role, name: string | RegExp): Promise<void>;
  pickDate(fieldName: string, date: CalendarDate): Promise<void>;
  /** Loads the preview again with changed parameters; the feed cache stays. */
  reloadPreview(query: PreviewQuery): Promise<void>;
  /** Scrolls the content at the centre of the screen. */
  scrollContent(distance: number): Promise<void>;
}

/** One screen in one state. */
export interface Scene {
  name: string;
  query?: PreviewQuery;
  /** Replaces the server's response for a dataset. */
  feed?: Partial<Record<Dataset, 'loading' | 'error' | 'empty'>>;
  /** Brings the freshly loaded preview into the state. */
  prepareScreen?(context: SceneContext): Promise<void>;
}
