import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../redux/types';

export const useStoreDispatch = useDispatch.withTypes<AppDispatch>();
export const useStoreSelector = useSelector.withTypes<RootState>();
