import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Stack';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens the themed dialog and resolves to the user's answer. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmDialogProvider');
  return requestConfirmation;
}

export function ConfirmDialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function answerRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog options={request} onAnswer={answerRequest} />}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ options, onAnswer }: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive = true } = options;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[
          styles.centeredContent,
          { paddingVertical: Math.max(top, bottom) + SPACING.lg },
        ]}
        alwaysBounceVertical={false}
      >
        <View style={styles.dialog}>
          <Column gap="sm">
            <AppText role="heading" variant="section" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, effects }) => ({
  scrim: { backgroundColor: effects.scrim },
  centeredContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: SPACING.xl,
    padding: SPACING.xxl,
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: effects.floatingShadow,
  },
}));
