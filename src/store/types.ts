import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { AppDependencies } from '../ports/dependencies';
import type { RootState } from './rootReducer';

export type { RootState };

export type AppDispatch = ThunkDispatch<
  RootState,
  AppDependencies,
  UnknownAction
>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
