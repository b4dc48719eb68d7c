import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services';

import type { RootState } from './root-reducer';

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
