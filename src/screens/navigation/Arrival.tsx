import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { StackNavigation } from './routes';

const MayPreloadContext = createContext(false);

/** If its stack changes while a screen slides in, Android draws the old screen over that one. */
export function Arrival({ children }: { children: ReactNode }) {
  const navigation = useNavigation<StackNavigation>();
  const [mayPreload, setMayPreload] = useState(Platform.OS !== 'android');
  useEffect(() => navigation.addListener('transitionEnd', () => setMayPreload(true)), [navigation]);
  return <MayPreloadContext value={mayPreload}>{children}</MayPreloadContext>;
}

export function useMayPreload(): boolean {
  return useContext(MayPreloadContext);
}
