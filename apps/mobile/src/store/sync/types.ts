import type { StoreDependencies } from '../dependencies';
import type { AppStore, ThunkServices } from '../types';

export type SyncContext = StoreDependencies & ThunkServices & { store: AppStore };
