import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CalendarDate, ColorScheme, Language } from '../types/common';
import type { Coordinate } from '../types/feed';
import type { MapRegion } from '../types/map';

export interface LinearGradientProps {
  colors: string[];
  locations?: number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface DatePickerProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  language: Language;
  colorScheme: ColorScheme;
  accentColor: string;
  accessibilityLabel: string;
  onChange: (date: CalendarDate) => void;
  /** Called when a dialog closes without a date. */
  onDismiss: () => void;
}

export interface DatePicker {
  /** A dialog opens when mounted and confirms by itself; an inline view does not. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DatePickerProps>;
}

export interface MapMarker {
  /** Must change when `content` does: a marker is drawn once per key. */
  key: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Centred on `coordinate`. */
  content: ReactElement;
  zIndex?: number;
  onPress?: () => void;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  showRegion(region: MapRegion): void;
  fitCoordinates(coordinates: Coordinate[], padding: EdgePadding): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  routeLine?: { coordinates: Coordinate[]; color: string };
  /** False for a static picture of a place inside a scrolling screen. */
  isInteractive: boolean;
  colorScheme: ColorScheme;
  style?: StyleProp<ViewStyle>;
  /** Called when a pan, a zoom or an animation has ended. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a tap on the map itself, never for a tap on a marker. */
  onPress?: (coordinate: Coordinate) => void;
}
