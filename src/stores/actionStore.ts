import { create } from 'zustand';

import type { PendingAction, WorkProgress } from '@/models/actionOutcome';

export const usePendingAction = create<{ pending: PendingAction | null }>(() => ({ pending: null }));

export const useWorkProgress = create<{ progress: WorkProgress | null }>(() => ({ progress: null }));
