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
const IsBlockingContext = createContext(false);

/**
 * Returns a function that makes the app ignore touches for BLOCK_DURATION_MS. Call it when a tap
 * that is meant for one control could reach another that takes its position.
 */
export function useBlockTouches(): () => void {
  return useContext(BlockTouchesContext);
}

/** Covers its parent while touches are blocked. A native modal needs its own. */
export function TouchBlocker(): ReactElement | null {
  const isBlocking = useContext(IsBlockingContext);
  if (!isBlocking) {
    return null;
  }
  return <View testID="touch-blocker" collapsable={false} className="absolute inset-0" />;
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
      <IsBlockingContext value={isBlocking}>
        {children}
        <TouchBlocker />
      </IsBlockingContext>
    </BlockTouchesContext>
  );
}
