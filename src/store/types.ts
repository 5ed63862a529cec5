import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { AppDependencies } from '../ports/dependencies';
import type { Dataset } from '../types/feed';
import type { RootState } from './rootReducer';

export type { RootState };

interface ThunkContext extends AppDependencies {
  /** This store's feed requests in flight. */
  pendingSyncs: Map<Dataset, Promise<void>>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
