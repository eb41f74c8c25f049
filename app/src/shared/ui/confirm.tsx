import { Alert } from 'react-native';
import { t } from '../i18n';

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

/** Asks in the system's own dialog, and resolves with whether the user agreed. */
export const confirm = ({ title, message, confirmLabel, cancelLabel, destructive }: Question): Promise<boolean> =>
  new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    ),
  );

/** The system's dialog answers Back itself, and cannot be withdrawn. */
export const withdrawQuestion = () => {};

/** Only the web has a dialog to draw. */
export const ConfirmHost = () => null;
