import {
  type ComponentRef,
  createContext,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import type { TextInput } from 'react-native';

type Input = ComponentRef<typeof TextInput>;

/** Android gives a modal's window the input focus shortly after reporting it as shown. */
const FOCUS_DELAY_MS = 60;

/** False inside a sheet that is not on screen yet, where Android would open no keyboard. */
export const CanFocusContext = createContext(true);

/** Replaces an input's `autoFocus` prop. Returns the ref for the input, which `outerRef` mirrors. */
export function useAutoFocus(
  autoFocus: boolean | undefined,
  outerRef: Ref<Input | null> | undefined,
) {
  const inputRef = useRef<Input>(null);
  const canFocus = useContext(CanFocusContext);
  useImperativeHandle<Input | null, Input | null>(outerRef, () => inputRef.current, []);

  useEffect(() => {
    if (!autoFocus || !canFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus, canFocus]);

  return inputRef;
}
