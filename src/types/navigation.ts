import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { CalendarDate } from './common';
import type { PlaceReference } from './map';

export type CitySection = 'systems' | 'events' | 'salons' | 'saved';

export type NotificationsSection = 'inbox' | 'upcoming' | 'settings';

export type VaccineSection = 'routine' | 'voluntary' | 'checkups';

export type TabParamList = {
  Home: undefined;
  City: { section: CitySection } | undefined;
  /** Selects `place`, whether or not its layer is on. */
  Map: { place?: PlaceReference | 'nearestNursingRoom' } | undefined;
  Diary: undefined;
  Vaccines: { section: VaccineSection } | undefined;
};

export type RootStackParamList = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profiles: undefined;
  ChildEditor: { profileId: string } | undefined;
  /** Edits the family's pregnancy, or adds one when there is none. */
  PregnancyEditor: undefined;
  BirthEditor: undefined;
  /** Edits `entryId`, or adds an entry that starts with `date` and `text`. */
  DiaryEntryEditor: {
    childId: string;
    entryId?: string;
    date?: CalendarDate;
    text?: string;
    /** Puts height and weight above the text. */
    isMeasurementFirst?: boolean;
  };
  DiarySearch: { childId: string; autoFocus: boolean };
  PhotoViewer: { fileNames: string[]; initialIndex: number; caption?: string };
  /** Edits `weightId`, or adds a weight. */
  PregWeightEditor: { profileId: string; weightId?: string };
  Notifications: { section: NotificationsSection } | undefined;
  NoticeDetail: { noticeId: string };
  UrgentHelp: undefined;
  Search: undefined;
  SystemDetail: { systemId: string };
  EventDetail: { eventId: string };
  SalonDetail: { salonId: string };
  /** Shows the doses of the selected child. */
  VaccineDetail: { vaccineId: string };
  VaccineHistory: { childId: string };
  /** Edits `recordId`, or records a dose; with neither, records a vaccination by name. */
  VaccinationEditor: {
    childId: string;
    recordId?: string;
    vaccineId?: string;
    doseIndex?: number;
  };
  /** Records today's visit, or a past one that followed `afterDate`. */
  VisitEditor: { childId: string; afterDate?: CalendarDate };
  CheckupEditor: { childId: string; checkupId: string };
  Settings: undefined;
  Export: undefined;
  Restore: undefined;
  DeleteData: undefined;
  About: undefined;
  Licenses: undefined;
  LicenseText: { name: string; text: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;
