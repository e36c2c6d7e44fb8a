import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch, AppState } from '@/state/store';

export const useAppState = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
