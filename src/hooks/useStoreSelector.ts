import { useDispatch, useSelector } from 'react-redux';
import type { StoreDispatch, StoreState } from '../redux';

export const useStoreSelector = useSelector.withTypes<StoreState>();
export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
