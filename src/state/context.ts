import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Profile } from '../domain/records/profile';
import type { Ports } from '../ports';
import type { Book } from '../storage/book';
import type { DeviceStore } from './deviceSettings';
import type { BookState, Session } from './session';

export function present<T>(value: T | null, what: string): T {
  if (value === null) throw new Error(`There is no ${what} here`);
  return value;
}

export const SessionContext = createContext<Session | null>(null);

export const useSession = (): Session => present(use(SessionContext), 'session');

export const usePorts = (): Ports => useSession().ports;

export const useBookState = <T>(select: (state: BookState) => T): T =>
  useStore(useSession().bookState, select);

/** The open book at this moment, for code that runs outside a render. */
export const bookOf = ({ bookState }: Session): Book =>
  present(bookState.getState().book, 'open book');

export const useBook = (): Book =>
  present(
    useBookState(({ book }) => book),
    'open book',
  );

export const useProfile = (): Profile =>
  present(
    useBookState(({ profile }) => profile),
    'profile',
  );

export const useDevice = <T>(select: (state: DeviceStore) => T): T =>
  useStore(useSession().device, select);
