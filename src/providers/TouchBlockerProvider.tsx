import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';

/** Exceeds the platforms' double-tap timeout of about 300 ms. */
const BLOCK_DURATION_MS = 400;

const BlockTouchesContext = createContext(() => {});

/**
 * Returns a function that makes the app ignore touches for BLOCK_DURATION_MS. Call it when a tap
 * that is meant for one control could reach another that takes its position.
 */
export function useBlockTouches(): () => void {
  return useContext(BlockTouchesContext);
}

export function TouchBlockerProvider({children}: PropsWithChildren): ReactElement {
  const [isBlocking, setIsBlocking] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const blockTouches = useCallback(() => {
    setIsBlocking(true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
  }, []);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && (
        <View testID="touch-blocker" collapsable={false} className="absolute inset-0" />
      )}
    </BlockTouchesContext>
  );
}
